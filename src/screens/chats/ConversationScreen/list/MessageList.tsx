import { SECOND_MS, type Cursor } from '@clubroom/domain';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppList } from '../../../../components/common/AppList';
import { Spinner } from '../../../../components/common/Spinner';
import { useIsScreenPreloaded } from '../../../../hooks/useIsScreenPreloaded';
import { useIsScreenVisible } from '../../../../hooks/useIsScreenVisible';
import type { ConversationRow } from '../rows/ConversationRow';
import { MessageRow } from '../rows/MessageRow';
import { NoticeRow } from '../rows/NoticeRow';
import { DaySeparator, UnreadSeparator } from '../rows/Separators';
import { ShowNewestButton } from './ShowNewestButton';
import { useStyles } from './styles';
import { useDeferredPrepend } from './useDeferredPrepend';
import { useDrawDistance } from './useDrawDistance';
import type { MessageWindow, ScrollTarget } from './useMessageWindow';
import { usePressObserver } from './usePressObserver';
import { useScrollPosition } from './useScrollPosition';
import { useSeenMessageReport } from './useSeenMessageReport';

const CONTENT_POSITION = { startRenderingFromBottom: true };
// In viewport heights. Both are less than a page, so opening at a message reads no further page.
const OLDER_PAGE_THRESHOLD = 1.5;
const NEWER_PAGE_THRESHOLD = 1;

export interface MessageListProps {
  messageWindow: MessageWindow;
  rows: readonly ConversationRow[];
  dividerKey: string | null;
  unreadCount: number;
  isScrolledUp: boolean;
  onScrolledUpChange: (isScrolledUp: boolean) => void;
  /** The oldest loaded message that is unread. */
  firstUnread: Cursor | null;
  onMessageSeen: (cursor: Cursor) => void;
  onJumpToEnd: () => void;
}

function getRowKey({ key }: ConversationRow): string {
  return key;
}

function getRowType({ type }: ConversationRow): string {
  return type;
}

/** `extraData` is the id of the marked message. */
function renderRow({ item, extraData }: ListRenderItemInfo<ConversationRow>): ReactElement {
  if (item.type === 'day')
    return <DaySeparator dayStartMs={item.dayStartMs} isHistoryStart={item.isHistoryStart} />;
  if (item.type === 'notice') return <NoticeRow actorId={item.actorId} notice={item.notice} />;
  if (item.type === 'unread') return <UnreadSeparator count={item.count} />;
  return (
    <MessageRow
      message={item.message}
      status={item.status}
      isFirstInRun={item.isFirstInRun}
      isMarked={item.key === extraData}
    />
  );
}

const TEMPORARY_MARK_DURATION_MS = 4 * SECOND_MS;

/** Returns the id of the message that `target` marks, or null once a temporary mark has expired. */
function useMarkedMessageId(target: ScrollTarget | null): string | null {
  const [expiredTarget, setExpiredTarget] = useState<ScrollTarget | null>(null);
  useEffect(() => {
    if (!target?.isMarkTemporary) return undefined;
    const timer = setTimeout(() => setExpiredTarget(target), TEMPORARY_MARK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target]);
  return target && target !== expiredTarget ? target.messageId : null;
}

export function MessageList({
  messageWindow: { list, target, hasOlderUnread },
  rows: loadedRows,
  dividerKey,
  unreadCount,
  isScrolledUp,
  onScrolledUpChange,
  firstUnread,
  onMessageSeen,
  onJumpToEnd,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isVisible = useIsScreenVisible();
  const isPreloaded = useIsScreenPreloaded();
  const markedMessageId = useMarkedMessageId(target);
  const { isPressed, viewProps } = usePressObserver();
  const drawProps = useDrawDistance(isPressed || isPreloaded);
  const listRef = useRef<FlashListRef<ConversationRow>>(null);
  const { rows, onViewportChange: applyPrepend } = useDeferredPrepend(listRef, loadedRows, [
    target?.messageId,
    dividerKey,
  ]);
  const reportSeenMessage = useSeenMessageReport({
    listRef,
    isVisible,
    target,
    firstUnread,
    hasOlderUnread,
    onMessageSeen,
  });
  const onViewportChange = useCallback(() => {
    applyPrepend();
    reportSeenMessage();
  }, [applyPrepend, reportSeenMessage]);
  const scrollProps = useScrollPosition({
    listRef,
    rows,
    target,
    dividerKey,
    hasNewer: list.hasNewer,
    isVisible: isVisible || isPreloaded,
    isPressed,
    onScrolledUpChange,
    onViewportChange,
  });

  return (
    <View style={styles.container} {...viewProps}>
      <AppList
        ref={listRef}
        role="region"
        accessibilityLabel={t('messages.list.label')}
        data={rows}
        extraData={markedMessageId}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onStartReached={list.loadOlder}
        onStartReachedThreshold={OLDER_PAGE_THRESHOLD}
        onEndReached={list.loadNewer}
        onEndReachedThreshold={NEWER_PAGE_THRESHOLD}
        {...drawProps}
        {...scrollProps}
      />
      {list.isLoadingOlder && !list.isStale && (
        <Spinner style={[styles.spinner, styles.olderSpinner]} />
      )}
      {list.isLoadingNewer && <Spinner style={[styles.spinner, styles.newerSpinner]} />}
      {(isScrolledUp || list.hasNewer) && (
        <ShowNewestButton unreadCount={unreadCount} onPress={onJumpToEnd} />
      )}
    </View>
  );
}
