import { skipToken } from '@reduxjs/toolkit/query';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { messagesApi } from '../../../api/messages.api';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useSubscription } from '../../../hooks/useSubscription';
import { LoadedMessagesContext, useConversation } from './ConversationContext';
import { getMessageSummary } from './getMessageSummary';

interface Quote {
  /** Null while the message is unknown, and for a collapsed sender. */
  sender: { name: string; isOwn: boolean } | null;
  text: string;
}

/** Follows the quoted `messageId`. It opens a listener only if the message is not loaded. */
export function useQuote(channelId: string, messageId: string): Quote {
  const { t } = useTranslation();
  const { memberId, collapsedMemberIds } = useConversation();
  const getMember = useMemberLookup();
  const loadedMessage = useContext(LoadedMessagesContext).find(({ id }) => id === messageId);
  const { value } = useSubscription(
    messagesApi.endpoints.getMessage,
    loadedMessage ? skipToken : { channelId, messageId },
  );
  const message = loadedMessage ?? value;

  if (!message) return { sender: null, text: t('messages.quote.unavailable') };
  if (collapsedMemberIds.has(message.senderId))
    return { sender: null, text: t('messages.row.blocked') };
  return {
    sender: { name: getMember(message.senderId).displayName, isOwn: message.senderId === memberId },
    text: getMessageSummary(message),
  };
}
