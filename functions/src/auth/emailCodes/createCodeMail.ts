import {
  DELETION_PAGE_PATH,
  EMAIL_CODE_LIFETIME_MINUTES,
  SIGN_IN_PATH_PREFIX,
  type Brand,
} from '@clubroom/domain';
import { renderMail, type MailBlock } from '../../brand/renderMail';
import type { FunctionsConfig } from '../../core/FunctionsContext';
import type { Mail } from '../../services/MailSender';
import type { CodeIdentity } from './storedCodes';

const TEMPLATES = {
  signIn: {
    getSubject: (hasCode: boolean) => `Your Clubroom sign-in ${hasCode ? 'code' : 'link'}`,
    action: 'sign in to Clubroom',
    linkLabel: 'Sign in',
    linkPrefix: SIGN_IN_PATH_PREFIX,
  },
  deletion: {
    getSubject: () => 'Confirm the deletion of your Clubroom data',
    action: 'request the deletion of your Clubroom data',
    linkLabel: 'Continue',
    linkPrefix: `${DELETION_PAGE_PATH}?secret=`,
  },
};

export function createCodeMail(
  config: FunctionsConfig,
  brand: Brand,
  { purpose, email }: CodeIdentity,
  code: string | null,
  linkSecret: string,
): Mail {
  const terms = `works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don’t share this e-mail with anyone. If you didn’t ask for it, you can ignore it.`;
  if (purpose === 'emailChange') {
    return renderMail(config, brand, {
      to: email,
      subject: 'Confirm your new e-mail address for Clubroom',
      blocks: [
        'Enter this code in Clubroom to confirm this address:',
        { code: code ?? '' },
        `It ${terms}`,
      ],
    });
  }
  const { getSubject, action, linkLabel, linkPrefix } = TEMPLATES[purpose];
  const link = { label: linkLabel, url: config.linkBaseUrl + linkPrefix + linkSecret };
  const blocks: MailBlock[] =
    code === null
      ? [
          `Open this link to ${action}:`,
          link,
          `There is no code this time, because many were requested for your address. The link ${terms}`,
        ]
      : [
          `Use this code to ${action}:`,
          { code },
          'Or open this link:',
          link,
          `Either one ${terms}`,
        ];
  return renderMail(config, brand, { to: email, subject: getSubject(code !== null), blocks });
}
