import { useTranslation } from 'react-i18next';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useConversation } from './ConversationContext';
import { getMessageSummary } from './getMessageSummary';
import { useMessage } from './useMessage';

interface Quote {
  /** Null while the message is unknown, and for a collapsed sender. */
  sender: { name: string; isOwn: boolean } | null;
  text: string;
}

export function useQuote(channelId: string, messageId: string): Quote {
  const { t } = useTranslation();
  const { memberId, collapsedMemberIds } = useConversation();
  const getMember = useMemberLookup();
  const message = useMessage(channelId, messageId);

  if (!message) return { sender: null, text: t('messages.quote.unavailable') };
  if (collapsedMemberIds.has(message.senderId))
    return { sender: null, text: t('messages.row.blocked') };
  return {
    sender: { name: getMember(message.senderId).displayName, isOwn: message.senderId === memberId },
    text: getMessageSummary(message),
  };
}
