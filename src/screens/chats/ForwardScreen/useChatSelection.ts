import { getOtherMemberId, MAX_FORWARD_CHAT_COUNT, SECOND_MS } from '@clubroom/domain';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chatsApi } from '../../../api/chats.api';
import type { ChatOption } from '../../../hooks/chats/useChatOptions';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectChannelsById } from '../../../store/chats/channelSelectors';
import { showToast } from '../../../utils/toast';

const PERMISSION_TIMEOUT_MS = 10 * SECOND_MS;

interface ChatSelection {
  selectedChats: ChatOption[];
  /** True while a selected member's policy for new chats is being read. */
  isChecking: boolean;
  toggleChat: (chat: ChatOption) => void;
}

/** Deselects a member who accepts no new chat from the sender, and says why. */
export function useChatSelection(): ChatSelection {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const senderId = useMemberId();
  const isOnline = useIsOnline();
  const channelsById = useAppSelector(selectChannelsById);
  const [selectedChats, setSelectedChats] = useState<ChatOption[]>([]);
  const [pendingCheckCount, setPendingCheckCount] = useState(0);

  function deselectChat(chat: ChatOption): void {
    setSelectedChats((chats) => chats.filter(({ id }) => id !== chat.id));
  }

  /** Without a response, `chat` stays selected and the rules decide at delivery. */
  async function checkPermission(chat: ChatOption, memberId: string): Promise<void> {
    setPendingCheckCount((count) => count + 1);
    const request = dispatch(
      chatsApi.endpoints.getDirectChatPermission.initiate({ memberId }, { forceRefetch: true }),
    );
    const result = await withTimeout(() => request, PERMISSION_TIMEOUT_MS).catch(() => null);
    request.unsubscribe();
    setPendingCheckCount((count) => count - 1);
    if (result?.isSuccess && !result.data.isAllowed) {
      deselectChat(chat);
      showToast(t('messages.closed.restricted', { name: chat.title }));
    }
  }

  function toggleChat(chat: ChatOption): void {
    if (selectedChats.some(({ id }) => id === chat.id)) {
      deselectChat(chat);
    } else if (selectedChats.length === MAX_FORWARD_CHAT_COUNT) {
      showToast(t('messages.forward.limit', { count: MAX_FORWARD_CHAT_COUNT }));
    } else {
      setSelectedChats([...selectedChats, chat]);
      const memberId = getOtherMemberId(chat.id, senderId);
      if (memberId && isOnline && !channelsById[chat.id]) void checkPermission(chat, memberId);
    }
  }

  return { selectedChats, isChecking: pendingCheckCount > 0, toggleChat };
}
