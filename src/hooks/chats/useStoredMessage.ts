import type { Message } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { messagesApi } from '../../api/messages.api';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useIsOnline';

/** While offline, finds `messageId` in the stored history. Undefined while searching, and online. */
export function useStoredMessage(
  channelId: string,
  messageId: string | null,
): Message | null | undefined {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { currentData, isError } = messagesApi.useFindStoredMessageQuery(
    isOnline || messageId === null ? skipToken : { account, channelId, messageId },
  );
  return isError ? null : currentData;
}
