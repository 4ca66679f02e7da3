import type { Account } from '../auth/account';
import type { Message } from '../messages/message';
import { getChannelKind, isChannelParticipant } from './channel';

/** Returns the earliest `createdAt` that `account` may read in `channelId`, or null for no limit. */
export function getChatHistoryStart(
  account: Pick<Account, 'chatHistoryStarts' | 'movedAt'>,
  channelId: string,
): number | null {
  // An entry per direct chat would show the mover of the account whom it chatted with.
  if (getChannelKind(channelId) === 'direct') return account.movedAt;
  return account.chatHistoryStarts[channelId] ?? null;
}

/** Returns when `account` joined the group or multi-person chat `channelId`, and otherwise null. */
export function getJoinTime(account: Account, channelId: string): number | null {
  return account.groupJoinTimes[channelId] ?? account.chatHistoryStarts[channelId] ?? null;
}

/** Mirrors the read condition of messages in firestore.rules, for an active `account`. */
export function canReadMessage(
  account: Account,
  { channelId, createdAt }: Pick<Message, 'channelId' | 'createdAt'>,
): boolean {
  return (
    isChannelParticipant(account, channelId) &&
    createdAt >= (getChatHistoryStart(account, channelId) ?? -Infinity)
  );
}
