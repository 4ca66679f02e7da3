import {
  DELETION_PAGE_PATH,
  EMAIL_CODE_LIFETIME_MINUTES,
  SIGN_IN_PATH_PREFIX,
} from '@clubroom/domain';
import type { FunctionsConfig } from '../../core/FunctionsContext';
import type { Mail } from '../../services/MailSender';
import type { CodeIdentity } from './storedCodes';

const TEMPLATES = {
  signIn: {
    getSubject: (hasCode: boolean) => `Your Clubroom sign-in ${hasCode ? 'code' : 'link'}`,
    action: 'sign in to Clubroom',
    linkPrefix: SIGN_IN_PATH_PREFIX,
  },
  deletion: {
    getSubject: () => 'Confirm the deletion of your Clubroom data',
    action: 'request the deletion of your Clubroom data',
    linkPrefix: `${DELETION_PAGE_PATH}?secret=`,
  },
};

export function createCodeMail(
  { organizationName, supportEmail, linkBaseUrl }: FunctionsConfig,
  { purpose, email }: CodeIdentity,
  code: string | null,
  linkSecret: string,
): Mail {
  const { getSubject, action, linkPrefix } = TEMPLATES[purpose];
  const url = linkBaseUrl + linkPrefix + linkSecret;
  const terms = `works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don’t share this e-mail with anyone. If you didn’t ask for it, you can ignore it.`;
  const paragraphs =
    code === null
      ? [
          `Open this link to ${action}:`,
          url,
          `There is no code this time, because many were requested for your address. The link ${terms}`,
        ]
      : [`Use this code to ${action}:`, code, 'Or open this link:', url, `Either one ${terms}`];
  return {
    to: email,
    subject: getSubject(code !== null),
    text: [...paragraphs, `${organizationName}\n${supportEmail}`].join('\n\n'),
  };
}
