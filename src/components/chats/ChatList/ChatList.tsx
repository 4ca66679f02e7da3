import { useMemo, useState, type ReactElement } from 'react';
import { useChatListResult } from '../../../hooks/chats/useChatListResult';
import { useOlderChats } from '../../../hooks/chats/useOlderChats';
import { usePrefetchUnreadChats } from '../../../hooks/chats/usePrefetchUnreadChats';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { Subscription } from '../../../hooks/useSubscription';
import { selectChats } from '../../../store/chats/chatListSelectors';
import type { Chat } from '../../../types/Chat';
import { ChatRows, type ChatRowsProps } from './ChatRows';

const UPDATE_DELAY_MS = 50;

interface ChatListProps extends Pick<ChatRowsProps, 'header' | 'empty'> {
  isArchived: boolean;
  /** The number of chats in this list, if it is known. Paging stops there. */
  totalCount?: number;
}

/** Returns the loaded chats of the main list or of the archive, newest first. */
function useChats(isArchived: boolean): Subscription<Chat[]> {
  const chats = useAppSelector(selectChats);
  return useChatListResult(
    useMemo(() => chats.filter((chat) => chat.isArchived === isArchived), [chats, isArchived]),
  );
}

export function ChatList({
  isArchived,
  totalCount = Infinity,
  ...rowsProps
}: ChatListProps): ReactElement {
  const result = useChats(isArchived);
  // Each message also changes a row here, which must not delay its bubble in the open chat.
  const debouncedResult = useDebouncedValue(result, UPDATE_DELAY_MS);
  // A page holds archived chats and others alike, so one page may add no row to this list.
  const [minRowCount, setMinRowCount] = useState(1);
  const rowCount = result.value?.length ?? 0;
  useOlderChats(result.value !== undefined && rowCount < Math.min(minRowCount, totalCount));
  usePrefetchUnreadChats();

  return <ChatRows {...rowsProps} result={debouncedResult} onMinRowCountChange={setMinRowCount} />;
}
