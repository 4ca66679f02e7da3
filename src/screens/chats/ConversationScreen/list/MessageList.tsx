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
import { SendMotion } from '../rows/SendMotion';
import { DaySeparator, UnreadSeparator } from '../rows/Separators';
import { ShowNewestButton } from './ShowNewestButton';
import { useStyles } from './styles';
import { useDrawDistance } from './useDrawDistance';
import { useMeasuredPrepend } from './useMeasuredPrepend';
import type { MessageWindow, ScrollTarget } from './useMessageWindow';
import { usePressObserver } from './usePressObserver';
import { useScrollPosition } from './useScrollPosition';
import { useSeenMessageReport } from './useSeenMessageReport';

const CONTENT_POSITION = { startRenderingFromBottom: true };
// In viewport heights. Both are less than a page, so opening at a message reads no further page.
const OLDER_PAGE_THRESHOLD = 1.5;
const NEWER_PAGE_THRESHOLD = 1;
/** A measurement mounts a page of rows, which would otherwise stay and slow every later commit. */
const MAX_RECYCLED_ROW_COUNT = 16;
/** More than the height of all rows in a measurement. */
const MEASURED_DISTANCE = 200_000;
const MEASUREMENT_PROPS = { drawDistance: MEASURED_DISTANCE, onEndReached: undefined };
/** FlashList corrects the offset before it resizes the content, whose old end would clamp it. */
const MEASURING_CONTENT_STYLE = { paddingBottom: MEASURED_DISTANCE };
const SHORT_TEXT_LENGTH = 64;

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

/** FlashList estimates an unmeasured row from others of its type, so types follow the height. */
function getRowType(row: ConversationRow): string {
  if (row.type !== 'message') return row.type;
  const { text, attachments, poll } = row.message;
  if (poll) return 'poll';
  const lengthClass = Math.floor(Math.log2(1 + text.length / SHORT_TEXT_LENGTH));
  return `${attachments[0]?.kind ?? 'text'}-${lengthClass}`;
}

/** `extraData` is the id of the marked message. */
function renderRow({ item, extraData }: ListRenderItemInfo<ConversationRow>): ReactElement {
  if (item.type === 'day')
    return <DaySeparator dayStartMs={item.dayStartMs} isHistoryStart={item.isHistoryStart} />;
  if (item.type === 'notice') return <NoticeRow actorId={item.actorId} notice={item.notice} />;
  if (item.type === 'unread') return <UnreadSeparator count={item.count} />;
  return (
    <SendMotion row={item}>
      <MessageRow
        message={item.message}
        status={item.status}
        isFirstInRun={item.isFirstInRun}
        isMarked={item.key === extraData}
      />
    </SendMotion>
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
  const {
    rows,
    measurementPhase,
    onScrollUp,
    onViewportChange: applyPrepend,
  } = useMeasuredPrepend(listRef, loadedRows, [target?.messageId, dividerKey]);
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
    onScrollUp,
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
        maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
        contentContainerStyle={
          measurementPhase === 'measuring' ? MEASURING_CONTENT_STYLE : styles.content
        }
        keyboardDismissMode="interactive"
        onStartReached={list.loadOlder}
        onStartReachedThreshold={OLDER_PAGE_THRESHOLD}
        onEndReached={list.loadNewer}
        onEndReachedThreshold={NEWER_PAGE_THRESHOLD}
        {...drawProps}
        {...scrollProps}
        {...(measurementPhase && MEASUREMENT_PROPS)}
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
