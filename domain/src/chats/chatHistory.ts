import type { Account } from '../auth/account';
import type { Message } from '../messages/message';
import { isChannelParticipant } from './channel';

/** Returns the earliest `createdAt` that `account` may read in `channelId`, or null for no limit. */
export function getChatHistoryStart(
  account: Pick<Account, 'chatHistoryStarts'>,
  channelId: string,
): number | null {
  return account.chatHistoryStarts[channelId] ?? null;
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
