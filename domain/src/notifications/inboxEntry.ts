import { z } from 'zod';
import type { Account } from '../auth/account';
import { canReadMessage } from '../chats/chatHistory';
import { hasGroupRole } from '../groups/groupPermissions';
import { pushTargetSchema } from '../push/pushTarget';
import { DAY_MS, timestampSchema } from '../time';
import { notificationSchema } from './notification';

export const INBOX_RETENTION_DAYS = 90;
/** Bounds the size of a grouped entry, and the writes to it. */
export const MAX_INBOX_ACTOR_COUNT = 100;

/** These have no named recipients, or an unread state of their own. Every other type has entries. */
const PUSH_ONLY_TYPES = [
  'directMessage',
  'groupMessage',
  'everyoneMention',
  'news',
  'post',
  'postEveryoneMention',
  'eventCreated',
  'rsvpReminder',
  'adminAppointed',
  'groupWidened',
  'deletionReminder',
] as const;

export const inboxTypeSchema = notificationSchema.shape.type.exclude(PUSH_ONLY_TYPES);

/** Holds no text: the app reads each name and quote from its source, under the rules. */
export const inboxEntrySchema = notificationSchema.pick({ groupId: true }).extend({
  id: z.string(),
  memberId: z.string(),
  type: inboxTypeSchema,
  /** Those of the notification's parameters that select a quote, or a variant of the sentence. */
  parameters: z
    .object({
      channelId: z.string(),
      messageId: z.string(),
      commentId: z.string().nullable(),
      field: z.string(),
      scope: z.string(),
      sanctionType: z.string(),
      contentType: z.string(),
    })
    .partial(),
  /** Oldest first. Empty if the notification must not name its actor. */
  actorIds: z.array(z.string()),
  target: pushTargetSchema,
  /**
   * The quoted post, comment or message, then its post. Deleting one deletes the entry. An entry
   * that groups several comments lists none of them.
   */
  contentPaths: z.array(z.string()),
  /** The comments that an entry for a whole thread stands for. It is deleted with the last one. */
  commentIds: z.array(z.string()).optional(),
  /** The entry is hidden once the member lacks this role, in `groupId` or the organization. */
  requiredRole: z.enum(['member', 'moderator', 'admin', 'organizationAdmin']).nullable(),
  isRead: z.boolean(),
  /** The time of the latest notification that it stands for. */
  createdAt: timestampSchema,
  updatedAt: timestampSchema.default(0),
});

export type InboxEntry = z.infer<typeof inboxEntrySchema>;

function hasRequiredRole(account: Account, { requiredRole, groupId }: InboxEntry): boolean {
  if (requiredRole === 'organizationAdmin') return account.isOrganizationAdmin;
  return requiredRole === null || groupId === null || hasGroupRole(account, groupId, requiredRole);
}

/** Omits the entries that have expired or that `account` may no longer open, and blocked actors. */
export function listVisibleInboxEntries(
  entries: readonly InboxEntry[],
  account: Account,
  blockedMemberIds: ReadonlySet<string>,
  nowMs: number,
): InboxEntry[] {
  return entries.flatMap((entry) => {
    const { target, createdAt } = entry;
    const actorIds = entry.actorIds.filter((id) => !blockedMemberIds.has(id));
    const isVisible =
      nowMs - createdAt < INBOX_RETENTION_DAYS * DAY_MS &&
      hasRequiredRole(account, entry) &&
      (target.type !== 'channel' || canReadMessage(account, { channelId: target.id, createdAt })) &&
      (actorIds.length > 0 || entry.actorIds.length === 0);
    return isVisible ? [{ ...entry, actorIds }] : [];
  });
}
