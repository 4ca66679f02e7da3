import { EMAIL_CODE_LIFETIME_MINUTES } from '@clubroom/domain';
import type { FunctionsConfig } from '../core/FunctionsContext';
import type { Mail } from '../services/MailSender';

export const EMAIL_CODE_PURPOSES = ['signIn', 'deletion'] as const;

export type EmailCodePurpose = (typeof EMAIL_CODE_PURPOSES)[number];

const TEXT_BY_PURPOSE: Record<EmailCodePurpose, { subject: string; action: string }> = {
  signIn: { subject: 'Your Clubroom sign-in code', action: 'sign in to Clubroom' },
  deletion: {
    subject: 'Confirm the deletion of your Clubroom data',
    action: 'request the deletion of your Clubroom data',
  },
};

export function createCodeMail(
  { organizationName, supportEmail }: FunctionsConfig,
  purpose: EmailCodePurpose,
  email: string,
  code: string,
): Mail {
  const { subject, action } = TEXT_BY_PURPOSE[purpose];
  const paragraphs = [
    `Use this code to ${action}:`,
    code,
    `It works once, for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone. If you didn’t ask for it, you can ignore this e-mail.`,
    `${organizationName}\n${supportEmail}`,
  ];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
