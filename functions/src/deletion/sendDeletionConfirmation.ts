import type { FunctionsContext } from '../core/FunctionsContext';
import type { DeletionSubject } from './deletionSteps';

export function sendDeletionConfirmation(
  { getConfig, mailSender }: FunctionsContext,
  { email, shouldDeleteContent }: DeletionSubject,
): Promise<void> {
  const { organizationName, supportEmail } = getConfig();
  const paragraphs = [
    `As you asked, your Clubroom account at ${organizationName} has been deleted, together with your profile, photo, group memberships and settings.`,
    shouldDeleteContent
      ? 'Your posts, comments and messages have been deleted too.'
      : 'Your posts, comments and messages remain and now show “Former member”.',
    `This is the last e-mail that Clubroom sends you. If you have a question, write to ${supportEmail}.`,
  ];
  return mailSender.send({
    to: email,
    subject: 'Your Clubroom data has been deleted',
    text: paragraphs.join('\n\n'),
  });
}
