import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useChats } from '../../../hooks/chats/useChats';
import { useOlderChats } from '../../../hooks/chats/useOlderChats';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../theme';
import { AsyncContent } from '../../common/AsyncContent';
import { ChatRow } from './ChatRow';

/** With FlashList's default, the list would follow a row that a new message displaces. */
const FIXED_SCROLL_OFFSET = { disabled: true };
const UPDATE_DELAY_MS = 50;

interface ChatListProps {
  isArchived: boolean;
  /** The number of chats in this list, if it is known. Paging stops there. */
  totalCount?: number;
  header?: ReactElement;
  empty: ReactNode;
}

export function ChatList({
  isArchived,
  totalCount = Infinity,
  header,
  empty,
}: ChatListProps): ReactElement {
  const styles = useStyles();
  const result = useChats(isArchived);
  // Each message also changes a row here, which must not delay its bubble in the open chat.
  const deferredResult = useDebouncedValue(result, UPDATE_DELAY_MS);
  const nowMs = useNow();
  const [swipedChannelId, setSwipedChannelId] = useState<string | null>(null);
  // A page holds archived chats and others alike, so one page may add no row to this list.
  const [minRowCount, setMinRowCount] = useState(1);
  const rowCount = result.value?.length ?? 0;
  useOlderChats(result.value !== undefined && rowCount < Math.min(minRowCount, totalCount));

  return (
    <AsyncContent result={deferredResult} empty={empty}>
      {(chats) => (
        <FlashList
          data={chats}
          keyExtractor={({ channelId }) => channelId}
          renderItem={({ item: chat }) => (
            <ChatRow
              chat={chat}
              nowMs={nowMs}
              isSwiped={chat.channelId === swipedChannelId}
              setSwipedChannelId={setSwipedChannelId}
            />
          )}
          ListHeaderComponent={header}
          contentContainerStyle={styles.content}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          onScrollBeginDrag={() => setSwipedChannelId(null)}
          onEndReached={() => setMinRowCount(rowCount + 1)}
          onEndReachedThreshold={1}
        />
      )}
    </AsyncContent>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  content: { paddingBottom: sizes.floatingButtonClearance },
}));
