import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useNow } from '../../../hooks/useNow';
import type { Subscription } from '../../../hooks/useSubscription';
import { createStyles } from '../../../theme';
import type { Chat } from '../../../types/Chat';
import { AppList } from '../../common/AppList';
import { AsyncContent } from '../../common/AsyncContent';
import { ChatRow } from './ChatRow';
import { useConversationPreload } from './useConversationPreload';

/** With FlashList's default, the list would follow a row that a new message displaces. */
const FIXED_SCROLL_OFFSET = { disabled: true };

export interface ChatRowsProps {
  result: Subscription<Chat[]>;
  header?: ReactElement;
  empty: ReactNode;
}

export const ChatRows = memo(function ChatRows({
  result,
  header,
  empty,
}: ChatRowsProps): ReactElement {
  const styles = useStyles();
  const nowMs = useNow();
  const groupNames = new Map(useMyGroups().value?.map(({ id, name }) => [id, name]));
  const [swipedChannelId, setSwipedChannelId] = useState<string | null>(null);
  const listRef = useRef<FlashListRef<Chat>>(null);
  useScrollToTop(listRef);
  const preload = useConversationPreload();

  return (
    <AsyncContent result={result} empty={empty}>
      {(chats) => (
        <AppList
          data={chats}
          ref={listRef}
          keyExtractor={({ channelId }) => channelId}
          renderItem={({ item: chat }) => (
            <ChatRow
              chat={chat}
              groupName={groupNames.get(chat.channelId)}
              nowMs={nowMs}
              preload={preload}
              isSwiped={chat.channelId === swipedChannelId}
              setSwipedChannelId={setSwipedChannelId}
            />
          )}
          ListHeaderComponent={header}
          contentContainerStyle={styles.content}
          maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
          onScrollBeginDrag={() => setSwipedChannelId(null)}
        />
      )}
    </AsyncContent>
  );
});

const useStyles = createStyles(({ sizes }) => ({
  content: { paddingBottom: sizes.floatingButtonClearance },
}));
