import { z } from 'zod';
import type { Post } from '../feed/post';
import { MAILING_RETENTION_DAYS } from '../mail/mailing';
import { DAY_MS, timestampSchema } from '../time';

/** A notice's record consists of its mail deliveries, so it cannot outlive them. */
export const NOTICE_RETENTION_MS = MAILING_RETENTION_DAYS * DAY_MS;
export const MAX_NOTICE_REMINDER_COUNT = 10;
/** A member is not asked to confirm a notice that was older than this when they joined. */
const MAX_AGE_AT_JOIN_MS = 30 * DAY_MS;

/** The admins' record of a notice. It has the id of its post, and outlives that post's deletion. */
export const officialNoticeSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** The first mailing, then each reminder. */
  mailingIds: z.array(z.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

/** Names the member, or the roster entry of a person who has no account yet. */
export const noticeConfirmationSchema = z.object({
  postId: z.string(),
  memberId: z.string().optional(),
  entryId: z.string().optional(),
  source: z.enum(['app', 'mail']),
  confirmedAt: timestampSchema,
});

export type OfficialNotice = z.infer<typeof officialNoticeSchema>;
export type NoticeConfirmation = z.infer<typeof noticeConfirmationSchema>;

/** Returns true if `post` is a notice that `member` is asked to confirm. */
export function isConfirmationRequested(
  { isOfficialNotice = false, authorId, createdAt, deletedAt }: Post,
  member: { id: string; joinedAt: number | null },
  nowMs: number,
): boolean {
  return (
    isOfficialNotice &&
    deletedAt === null &&
    authorId !== member.id &&
    createdAt >
      Math.max(
        nowMs - NOTICE_RETENTION_MS,
        Math.min(member.joinedAt ?? 0, nowMs) - MAX_AGE_AT_JOIN_MS,
      )
  );
}
