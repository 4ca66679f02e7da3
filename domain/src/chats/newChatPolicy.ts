import type { Account } from '../auth/account';

/** Who can start a direct chat with a member, or add them to a multi-person chat. */
export const NEW_CHAT_POLICIES = ['everyone', 'sharedGroups'] as const;

type NewChatPolicy = (typeof NEW_CHAT_POLICIES)[number];

/** Mirrors `acceptsNewChat` in firestore.rules. `policy` is that of `recipient`. */
export function acceptsNewChat(
  recipient: Account,
  policy: NewChatPolicy,
  sender: Account,
): boolean {
  return (
    policy === 'everyone' ||
    sender.isOrganizationAdmin ||
    recipient.groupIds.some((groupId) => sender.groupIds.includes(groupId))
  );
}
