import { collections, type ClosedReason } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useCallback, useMemo, useState } from 'react';
import { useIsHistoryCutOff } from '../../../../hooks/chats/useIsHistoryCutOff';
import { useReadMarker } from '../../../../hooks/chats/useReadMarker';
import { useLocalContent } from '../../../../hooks/content/useLocalContent';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useIsScreenVisible } from '../../../../hooks/useIsScreenVisible';
import { selectUnreadCount } from '../../../../store/chats/channelSelectors';
import { isPublished } from '../../../../store/outbox/contentOverlay';
import type { PresenceProps } from '../presence/Presence';
import { buildConversationRows, getDividerKey } from '../rows/buildConversationRows';
import type { DisplayMessage } from '../rows/ConversationRow';
import type { MessageListProps } from './MessageList';
import { advanceDividerState, INITIAL_DIVIDER_STATE, listIncomingMessages } from './unreadDivider';
import { useMessageWindow, type MessageWindow, type ScrollTarget } from './useMessageWindow';

interface ConversationRows {
  messageWindow: MessageWindow;
  listProps: Omit<MessageListProps, 'messageWindow'>;
  presenceProps: PresenceProps;
  /** The loaded messages with the member's queued changes, newest first. */
  messages: readonly DisplayMessage[];
  handleSent: () => void;
}

/** Combines the loaded messages, the outbox, the read marker and the receipts into list rows. */
export function useConversationRows(
  channelId: string,
  routeTarget: ScrollTarget | null,
  closedReason: ClosedReason | null,
): ConversationRows {
  const memberId = useMemberId();
  const isVisible = useIsScreenVisible();
  const isHistoryCutOff = useIsHistoryCutOff(channelId);
  const isReadable = closedReason !== 'notParticipant';
  const { lastReadCursor, markRead, markAllRead, ...readMarker } = useReadMarker(channelId);
  const messageWindow = useMessageWindow({
    channelId,
    routeTarget,
    lastReadCursor: readMarker.isLoading ? undefined : lastReadCursor,
    isReadable,
  });
  const { list, isLoading, hasOlderUnread, target, showNewest } = messageWindow;
  const { items, hasOlder, hasNewer } = list;
  const { items: messages, queuedItems } = useLocalContent(
    'message',
    collections.messages.getPath(channelId),
    items,
  );
  // A sent message belongs to the history, which a former participant no longer sees.
  const outboxMessages = useMemo(
    () => queuedItems.filter((message) => isReadable || !isPublished(message)),
    [queuedItems, isReadable],
  );
  const [seenUntil, setSeenUntil] = useState<number | null>(null);

  const unreadMessages = isLoading ? [] : listIncomingMessages(items, lastReadCursor, memberId);
  const channelUnreadCount = useAppSelector((state) => selectUnreadCount(state, channelId));
  const unreadCount = Math.max(
    unreadMessages.length,
    hasNewer || hasOlderUnread ? channelUnreadCount : 0,
  );
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [dividerState, setDividerState] = useState(INITIAL_DIVIDER_STATE);
  const nextDividerState = advanceDividerState(dividerState, {
    // After a jump past the first unread message, each older page would move the divider.
    unreadMessages: hasOlderUnread && target ? [] : unreadMessages,
    countMessagesFrom: (divider) =>
      Math.max(unreadCount, 1 + listIncomingMessages(items, divider, memberId).length),
    isWatching: isVisible && !isScrolledUp,
    isStale: list.isStale || isLoading,
  });
  if (!isEqual(nextDividerState, dividerState)) setDividerState(nextDividerState);

  const unreadDivider = dividerState.divider;
  const targetMessageId = target?.messageId ?? null;
  const isMarkerLoading = isReadable && readMarker.isLoading;
  const rows = useMemo(
    () =>
      buildConversationRows({
        memberId,
        // The list opens at the first unread message, which only the read marker identifies.
        messages: isMarkerLoading ? [] : messages,
        outboxMessages,
        hasOlder,
        hasNewer,
        isHistoryCutOff,
        unreadDivider,
        targetMessageId,
        seenUntil,
      }),
    [
      memberId,
      isMarkerLoading,
      messages,
      outboxMessages,
      hasOlder,
      hasNewer,
      isHistoryCutOff,
      unreadDivider,
      targetMessageId,
      seenUntil,
    ],
  );

  const handleSent = useCallback(() => {
    setDividerState((state) => ({ ...state, divider: null, isOpen: false }));
    showNewest();
  }, [setDividerState, showNewest]);

  const jumpToEnd = useCallback(() => {
    markAllRead();
    showNewest();
  }, [markAllRead, showNewest]);

  return {
    messageWindow,
    listProps: {
      rows,
      dividerKey: unreadDivider && getDividerKey(unreadDivider),
      unreadCount,
      isScrolledUp,
      onScrolledUpChange: setIsScrolledUp,
      firstUnread: unreadMessages.at(-1) ?? null,
      onMessageSeen: markRead,
      onJumpToEnd: jumpToEnd,
    },
    presenceProps: { channelId, messages: items, lastReadCursor, onSeenUntilChange: setSeenUntil },
    messages,
    handleSent,
  };
}
