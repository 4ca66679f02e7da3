import { z } from 'zod';
import { timestampSchema } from '../time';

export const MAILING_RETENTION_DAYS = 365;

/** Admins cannot read these: their recipients show who has unread messages or is inactive. */
const DIGEST_TYPES = ['unreadDigest', 'weeklyDigest'] as const;

const adminMessageSchema = z.object({ message: z.string() });

/** The parameters of each type of mailing. */
const mailingParametersSchema = z.object({
  news: z.object({ postId: z.string() }),
  eventCreated: z.object({ eventId: z.string() }),
  unreadDigest: z.object({ sinceMs: z.number() }),
  weeklyDigest: z.object({
    postIds: z.array(z.string()),
    eventIds: z.array(z.string()),
    postCountsByGroupId: z.record(z.string(), z.number()),
  }),
  officialNotice: z.object({ postId: z.string() }),
  noticeReminder: z.object({ postId: z.string(), earlierMailingIds: z.array(z.string()) }),
  invitation: adminMessageSchema,
  invitationReminder: adminMessageSchema,
  renewalReminder: adminMessageSchema,
});

/** `sent` means that the SMTP server accepted the mail, and `skipped` that none was due any more. */
const mailStatusSchema = z.enum(['pending', 'sent', 'refused', 'skipped']);

/** One mail to many roster entries. Its text is rendered for each of them when it is sent. */
export const mailingSchema = z.object({
  id: z.string(),
  type: mailingParametersSchema.keyof(),
  parameters: z.record(z.string(), z.unknown()),
  /** Null when the server acted by itself. */
  actorId: z.string().nullable(),
  /** The candidates, in ascending order. Null stands for the whole roster. */
  entryIds: z.array(z.string()).nullable(),
  /** The last candidate that was examined. */
  lastEntryId: z.string().nullable(),
  /** True once every recipient has a delivery. */
  isListed: z.boolean(),
  isStopped: z.boolean(),
  counts: z.record(mailStatusSchema, z.number()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** A mailing that admins can read. */
export const adminMailingSchema = mailingSchema.extend({
  type: mailingSchema.shape.type.exclude(DIGEST_TYPES),
});

/** One recipient's outcome. It holds no address, so it can outlive the roster entry. */
export const mailDeliverySchema = z.object({
  mailingId: z.string(),
  entryId: z.string(),
  status: mailStatusSchema,
  deferralCount: z.number(),
  /** The position in the queue. Null unless `status` is `pending`. */
  nextAttemptAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});

export const mailQueueStateSchema = z.object({
  /** Held by the one process that may send. */
  lease: z.object({ id: z.string(), expiresAt: timestampSchema }).nullable().default(null),
  /** The attempts of the last day, by hours since the epoch. */
  hourlyCounts: z.record(z.string(), z.number()).default({}),
  pauseReason: z.enum(['dailyLimit', 'outage']).nullable().default(null),
});

export type Mailing = z.infer<typeof mailingSchema>;
export type AdminMailing = z.infer<typeof adminMailingSchema>;
export type MailingType = Mailing['type'];
export type DigestType = (typeof DIGEST_TYPES)[number];
export type MailingParameters<TType extends MailingType> = z.infer<
  typeof mailingParametersSchema
>[TType];
export type MailStatus = z.infer<typeof mailStatusSchema>;
export type MailDelivery = z.infer<typeof mailDeliverySchema>;

export function isMailingFinished({ isListed, counts }: Mailing): boolean {
  return isListed && counts.pending === 0;
}

export function countMailingRecipients({ counts }: Mailing): number {
  return counts.pending + counts.sent + counts.refused + counts.skipped;
}

/** Returns the share of recipients who have an outcome, rounded down. */
export function getMailingPercent(mailing: Mailing): number {
  if (!mailing.isListed) return 0;
  const recipientCount = Math.max(1, countMailingRecipients(mailing));
  return Math.floor(100 - (100 * mailing.counts.pending) / recipientCount);
}
