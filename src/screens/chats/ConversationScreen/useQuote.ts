import { resolveMentions } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { useIsHistoryCutOff } from '../../../hooks/chats/useIsHistoryCutOff';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';
import { getMessageSummary } from '../../../utils/getContentSummary';
import { useConversation } from './ConversationContext';
import { useMessage } from './useMessage';

interface Quote {
  /** Null while the message is unknown, and for a collapsed sender. */
  sender: { name: string; isOwn: boolean } | null;
  text: string;
  /** The message precedes the member's history start. */
  isCutOff?: true;
}

export function useQuote(channelId: string, messageId: string): Quote {
  const { t } = useTranslation();
  const { memberId, collapsedMemberIds } = useConversation();
  const getMember = useMemberLookup();
  const { message, isDenied, isUnconfirmed } = useMessage(channelId, messageId);
  const { linkBaseUrl } = useServices().config;
  const isOnline = useIsOnline();
  const isHistoryCutOff = useIsHistoryCutOff(channelId);

  if (isDenied && isHistoryCutOff)
    return { sender: null, text: t('messages.quote.cutOff'), isCutOff: true };
  if (!message) return { sender: null, text: t('messages.quote.unavailable') };
  if (collapsedMemberIds.has(message.senderId))
    return { sender: null, text: t('messages.row.blocked') };
  return {
    sender: { name: getMember(message.senderId).displayName, isOwn: message.senderId === memberId },
    // A cached message outside the list may have been deleted. The placeholder keeps the line's height.
    text:
      isOnline && isUnconfirmed
        ? '…'
        : resolveMentions(
            getMessageSummary(message, linkBaseUrl),
            (id) => getMember(id).displayName,
          ),
  };
}
