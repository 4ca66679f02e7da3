import type { Message } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { use } from 'react';
import { isDenied } from '../../../api/core/LiveController';
import { messagesApi } from '../../../api/messages.api';
import { useStoredMessage } from '../../../hooks/chats/useStoredMessage';
import { useSubscription } from '../../../hooks/useSubscription';
import { LoadedMessagesContext } from './ConversationContext';

/** Follows `messageId`. It opens a listener only if the message is not loaded. */
export function useMessage(
  channelId: string,
  messageId: string | null,
): { message: Message | null; isDenied: boolean; isUnconfirmed: boolean } {
  // The conditional `use` keeps a caller without `messageId` from rendering at every new message.
  const loadedMessage =
    messageId === null ? undefined : use(LoadedMessagesContext).find(({ id }) => id === messageId);
  const subscription = useSubscription(
    messagesApi.endpoints.getMessage,
    loadedMessage || messageId === null ? skipToken : { channelId, messageId },
  );
  const { value, isStale, error } = subscription;
  const storedMessage = useStoredMessage(channelId, error?.code === 'offline' ? messageId : null);
  return {
    message: loadedMessage ?? value ?? storedMessage ?? null,
    isDenied: isDenied(subscription),
    isUnconfirmed: !loadedMessage && isStale && error === null,
  };
}
