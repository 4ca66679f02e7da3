import { DAY_MS, type MailingParameters } from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { readResolvedPost } from '../content/readPost';
import type { MailingContent, MailingDefinition, MailingInput } from '../mail/MailingDefinition';
import { createMailLinkUrl } from '../mail/mailLinks';
import { isMailEnabled } from '../mail/mailSettings';
import { createNewsBlocks, getNewsTitle } from '../mailNotifications/mailedContent';
import { hasConfirmed } from './noticeConfirmations';
import { readNoticeRecipients } from './noticeRecipients';

const LINK_LIFETIME_DAYS = 60;

async function createNoticeContent(
  { context, brand, entry, parameters }: MailingInput<'officialNotice' | 'noticeReminder'>,
  subjectPrefix: string,
): Promise<MailingContent | null> {
  const [post, isEnabled] = await Promise.all([
    readResolvedPost(context, parameters.postId),
    isMailEnabled(context.firestore),
  ]);
  if (!isEnabled || post?.deletedAt !== null) return null;
  const url = await createMailLinkUrl(context, {
    purpose: 'confirm-notice',
    targetId: post.id,
    entry,
    expiresAt: Date.now() + LINK_LIFETIME_DAYS * DAY_MS,
  });
  return {
    subject: `${subjectPrefix} from ${brand.name}: ${getNewsTitle(post)}`,
    blocks: compact([
      // The link's page lists the attachments, so that they need no app.
      ...createNewsBlocks({ ...post, attachments: [] }, 'Official notice'),
      { heading: 'Please let us know that you have read this.' },
      { label: 'Open and confirm', url },
      post.attachments.length > 0 && 'The photos and files that come with it are on that page.',
      `The link is only for you, and works for ${LINK_LIFETIME_DAYS} days.`,
    ]),
  };
}

/** A notice needs no invitation, and nobody can unsubscribe from it. */
export const officialNoticeMailing: MailingDefinition<'officialNotice'> = {
  isRecipient: () => true,
  createContent: (input) => createNoticeContent(input, 'Official notice'),
};

export const noticeReminderMailing: MailingDefinition<'noticeReminder'> = {
  isRecipient: () => true,
  filterRecipients: async (firestore, entries, { parameters }) => {
    const { postId, earlierMailingIds } = parameters as MailingParameters<'noticeReminder'>;
    const recipients = await readNoticeRecipients(
      firestore,
      { id: postId, mailingIds: earlierMailingIds },
      // The queue skips suspended members.
      entries.map((entry) => ({ ...entry, isSuspended: false })),
    );
    const entryIds = new Set(
      recipients.filter(({ isRemindable }) => isRemindable).map(({ entry }) => entry.id),
    );
    return entries.filter(({ id }) => entryIds.has(id));
  },
  createContent: async (input) =>
    (await hasConfirmed(input.context.firestore, input.parameters.postId, input.entry))
      ? null
      : createNoticeContent(input, 'Reminder of an official notice'),
};
