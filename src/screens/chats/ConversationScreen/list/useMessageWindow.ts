import { isCursorAfter, type Cursor, type Message } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useState } from 'react';
import { messagesApi } from '../../../../api/messages.api';
import { useStoredMessage } from '../../../../hooks/chats/useStoredMessage';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { usePaginatedList, type PaginatedList } from '../../../../hooks/usePaginatedList';
import { useSubscription } from '../../../../hooks/useSubscription';
import type { AppError } from '../../../../types/AppError';
import { showErrorToast } from '../../../../utils/toast';
import { useVerifiedMessages } from './useVerifiedMessages';

const OLDEST_CURSOR: Cursor = { createdAt: 0, id: '' };

/** A request to scroll: to `messageId`, or to the newest message for null. Compared by identity. */
export interface ScrollTarget {
  messageId: string | null;
  isMarkTemporary?: boolean;
}

export interface MessageWindow {
  list: PaginatedList<Message>;
  /** True if `list` does not reach back to the read cursor. */
  hasOlderUnread: boolean;
  isLoading: boolean;
  /** Changes when `list` becomes another range of the history. */
  anchorId: string | undefined;
  target: ScrollTarget | null;
  showMessage: (messageId: string) => void;
  showNewest: () => void;
}

interface WindowOptions {
  channelId: string;
  routeTarget: ScrollTarget | null;
  /** Undefined while the read marker is loading. */
  lastReadCursor: Cursor | null | undefined;
  isReadable: boolean;
}

/** Selects the loaded range: the newest messages, or those around a target or the first unread. */
export function useMessageWindow({
  channelId,
  routeTarget,
  lastReadCursor,
  isReadable,
}: WindowOptions): MessageWindow {
  const isOnline = useIsOnline();
  const [target, setTarget] = useState(routeTarget);
  const [appliedRouteTarget, setAppliedRouteTarget] = useState(routeTarget);
  if (routeTarget !== appliedRouteTarget) {
    setAppliedRouteTarget(routeTarget);
    setTarget(routeTarget);
  }
  // Undefined until the position of `routeTarget` is known, so the newest page is not read.
  const [anchor, setAnchor] = useState<Cursor | null | undefined>(routeTarget ? undefined : null);
  const [isSeekingUnread, setIsSeekingUnread] = useState(true);
  const [targetError, setTargetError] = useState<AppError | null>(null);

  const loadedList = usePaginatedList(
    messagesApi.endpoints.listMessages,
    isReadable && anchor !== undefined ? { channelId, anchor } : skipToken,
  );
  const messageId = target?.messageId;
  const isTargetMissing =
    isReadable && !!messageId && !loadedList.items.some(({ id }) => id === messageId);
  const lookup = useSubscription(
    messagesApi.endpoints.getMessage,
    isTargetMissing && isOnline ? { channelId, messageId } : skipToken,
  );
  const storedMessage = useStoredMessage(channelId, isTargetMissing ? messageId : null);
  const targetMessage = isOnline ? lookup.value : storedMessage;
  const isTargetLoading = isOnline ? lookup.isLoading : storedMessage === undefined;
  // Offline, a list has an error for as long as it has no value, also while it reads stored history.
  const list =
    storedMessage && storedMessage.id === anchor?.id && loadedList.value === undefined
      ? { ...loadedList, error: null, isLoading: true }
      : loadedList;

  if (isTargetMissing && anchor?.id !== messageId && !isTargetLoading && !list.isLoading) {
    if (targetMessage) {
      setAnchor({ createdAt: targetMessage.createdAt, id: messageId });
    } else if (anchor === undefined) {
      // Offline, the message may be among the cached newest ones.
      setAnchor(null);
    } else {
      setTarget(null);
      setTargetError({ code: isOnline ? (lookup.error?.code ?? 'not_found') : 'offline' });
    }
  }
  if (messageId === null && anchor && (list.hasNewer || list.error)) setAnchor(null);
  if (anchor && list.error && list.value === undefined) {
    // The offline cache may have the newest page.
    setAnchor(null);
    if (messageId) {
      setTarget(null);
      setTargetError(list.error);
    }
  }

  const readCursor = lastReadCursor ?? OLDEST_CURSOR;
  const oldestMessage = list.items.at(-1);
  const hasOlderUnread =
    list.hasOlder && !!oldestMessage && isCursorAfter(oldestMessage, readCursor);
  if (isSeekingUnread && lastReadCursor !== undefined && list.value) {
    const shouldAnchor = hasOlderUnread && isOnline && !list.error && target === null;
    if (shouldAnchor) setAnchor(readCursor);
    if (shouldAnchor || !list.isStale) setIsSeekingUnread(false);
  }

  useEffect(() => {
    if (targetError) showErrorToast(targetError);
  }, [targetError]);

  const verifiedList = useVerifiedMessages(channelId, list, lastReadCursor ?? null);
  return {
    list: verifiedList,
    hasOlderUnread,
    isLoading:
      isReadable &&
      (verifiedList.isLoading || anchor === undefined || lastReadCursor === undefined),
    anchorId: anchor?.id,
    target,
    showMessage: useCallback(
      (id: string) => setTarget({ messageId: id, isMarkTemporary: true }),
      [],
    ),
    showNewest: useCallback(() => setTarget({ messageId: null }), []),
  };
}
