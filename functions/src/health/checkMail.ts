import type { FunctionsServices } from '../core/FunctionsContext';
import { describeError, SettingError } from './SettingError';

type Diagnosis = [settingName: string, remedy: string];

const LOGIN_DIAGNOSIS: Diagnosis = [
  'smtp.user, SMTP_PASSWORD',
  'Correct the login. Microsoft 365 needs smtp.oauth2, and Google an app password.',
];
const ADDRESS_DIAGNOSIS: Diagnosis = [
  'smtp.from, bootstrapAdminEmail',
  'Use a sender that smtp.user may send as, and a recipient that exists.',
];
const CONNECTION_DIAGNOSIS: Diagnosis = [
  'smtp.host, smtp.port',
  'The server needs a publicly trusted certificate, with TLS on port 465 or STARTTLS on any other.',
];
/** By nodemailer's error code. */
const DIAGNOSES: Partial<Record<string, Diagnosis>> = {
  EAUTH: LOGIN_DIAGNOSIS,
  EOAUTH2: LOGIN_DIAGNOSIS,
  EENVELOPE: ADDRESS_DIAGNOSIS,
  EMESSAGE: ADDRESS_DIAGNOSIS,
};

/** Sends a test mail to `bootstrapAdminEmail`. */
export async function checkMail({ mailSender, getConfig }: FunctionsServices): Promise<void> {
  const { bootstrapAdminEmail, organizationName } = getConfig();
  try {
    await mailSender.send({
      to: bootstrapAdminEmail,
      subject: `Test mail from the ${organizationName} app`,
      text: 'The app can send mail. If this arrived as spam, sign-in codes will too: publish SPF and DKIM records for the sender’s domain.',
    });
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    const [settingName, remedy] = DIAGNOSES[code] ?? CONNECTION_DIAGNOSIS;
    throw new SettingError(settingName, `Sending failed (${describeError(error)}).`, remedy);
  }
}
