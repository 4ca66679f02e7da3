import { useState, type ReactElement } from 'react';
import { useChats } from '../../../hooks/chats/useChats';
import { useOlderChats } from '../../../hooks/chats/useOlderChats';
import { usePrefetchUnreadChats } from '../../../hooks/chats/usePrefetchUnreadChats';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { ChatRows, type ChatRowsProps } from './ChatRows';

const UPDATE_DELAY_MS = 50;

interface ChatListProps extends Pick<ChatRowsProps, 'header' | 'empty'> {
  isArchived: boolean;
  /** The number of chats in this list, if it is known. Paging stops there. */
  totalCount?: number;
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
