import { useCallback, useMemo, type ReactElement } from 'react';
import { useChatListResult } from '../../../hooks/chats/useChatListResult';
import { usePrefetchUnreadChats } from '../../../hooks/chats/usePrefetchUnreadChats';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSelectedRouteParams } from '../../../hooks/useIsRouteSelected';
import { matchesChatFilter, selectChats } from '../../../store/chats/chatListSelectors';
import type { Chat, ChatFilter } from '../../../types/Chat';
import { ChatRows, type ChatRowsProps } from './ChatRows';

const UPDATE_DELAY_MS = 50;

interface ChatListProps extends Pick<ChatRowsProps, 'header' | 'empty'> {
  isArchived: boolean;
  filter?: ChatFilter;
}

export function ChatList({
  isArchived,
  filter = 'all',
  ...rowsProps
}: ChatListProps): ReactElement {
  const selectedChannelId = useSelectedRouteParams('Conversation')?.channelId;
  // Reading the chat beside the list must not remove its row.
  const retainedChannelId = filter === 'unread' ? selectedChannelId : undefined;
  const isListed = useCallback(
    (chat: Chat) =>
      chat.isArchived === isArchived &&
      (matchesChatFilter(chat, filter) || chat.channelId === retainedChannelId),
    [isArchived, filter, retainedChannelId],
  );

  const chats = useChatListResult(useAppSelector(selectChats));
  // Each message also changes a row here, which must not delay its bubble in the open chat.
  const debouncedChats = useDebouncedValue(chats, UPDATE_DELAY_MS);
  const result = useMemo(
    () => ({ ...debouncedChats, value: debouncedChats.value?.filter(isListed) }),
    [debouncedChats, isListed],
  );
  usePrefetchUnreadChats();

  return <ChatRows {...rowsProps} result={result} />;
}
