import { z } from 'zod';
import { canMailRosterEntry, rosterListEntrySchema } from '../admin/rosterEntry';
import { MIN_REMINDER_INTERVAL_MS } from '../mail/invitationCallables';
import type { MailDelivery } from '../mail/mailing';
import { noticeConfirmationSchema, type NoticeConfirmation } from './officialNotice';

/** Ordered by strength of evidence. `sent` means only that the SMTP server accepted a mail. */
export const NOTICE_STATUSES = ['confirmed', 'sent', 'pending', 'addedLater', 'unreached'] as const;

export const noticeRecipientSchema = z.object({
  entry: rosterListEntrySchema.extend({ isRemoved: z.literal(true).optional() }),
  status: z.enum(NOTICE_STATUSES),
  /** When the SMTP server first accepted a mail, in epoch ms. */
  sentAt: z.number().nullable(),
  confirmation: noticeConfirmationSchema.pick({ source: true, confirmedAt: true }).nullable(),
  isRefused: z.boolean(),
  isRemindable: z.boolean(),
});

export type NoticeRecipient = z.infer<typeof noticeRecipientSchema>;
export type NoticeStatus = NoticeRecipient['status'];
export type NoticeEntry = NoticeRecipient['entry'];

/**
 * `deliveries` has one element for each of the notice's `mailingIds`. Returns null for a person
 * without access, unless they confirmed, or a mail was sent or refused, before they lost it.
 */
export function getNoticeRecipient(
  entry: NoticeEntry,
  deliveries: (Pick<MailDelivery, 'status' | 'updatedAt'> | null)[],
  confirmation: Pick<NoticeConfirmation, 'source' | 'confirmedAt'> | null,
  nowMs: number,
): NoticeRecipient | null {
  const statuses = deliveries.flatMap((delivery) => delivery?.status ?? []);
  const sentAt = deliveries.find((delivery) => delivery?.status === 'sent')?.updatedAt ?? null;
  const hasAccess = canMailRosterEntry(entry);
  const isAttempted = sentAt !== null || statuses.includes('refused');
  if (confirmation === null && !isAttempted && !hasAccess) return null;

  const isPending = statuses.includes('pending');
  const unsentStatus = statuses.length === 0 ? 'addedLater' : 'unreached';
  const mailStatus = sentAt !== null ? 'sent' : isPending ? 'pending' : unsentStatus;
  const isRecentlyReminded = deliveries
    .slice(1)
    .some(
      (reminder) =>
        reminder?.status === 'sent' && reminder.updatedAt > nowMs - MIN_REMINDER_INTERVAL_MS,
    );
  return {
    entry,
    status: confirmation ? 'confirmed' : mailStatus,
    sentAt,
    confirmation: confirmation && {
      source: confirmation.source,
      confirmedAt: confirmation.confirmedAt,
    },
    isRefused: sentAt === null && statuses.at(-1) === 'refused',
    isRemindable: hasAccess && confirmation === null && !isPending && !isRecentlyReminded,
  };
}
