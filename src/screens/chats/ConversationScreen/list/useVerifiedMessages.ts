import { isCachedMessageDeleted, type Cursor, type Message } from '@clubroom/domain';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { PaginatedList } from '../../../../hooks/usePaginatedList';
import { selectChannelsById } from '../../../../store/chats/channelSelectors';
import { listIncomingMessages } from './unreadDivider';

/**
 * Keeps a message that was deleted after it was cached off the screen. A stale `list` omits the
 * messages whose deletion their channel shows, and its unread ones while the server can still respond.
 */
export function useVerifiedMessages(
  channelId: string,
  list: PaginatedList<Message>,
  lastReadCursor: Cursor | null,
): PaginatedList<Message> {
  const memberId = useMemberId();
  const isOnline = useIsOnline();
  const [isAwaitingServer, setIsAwaitingServer] = useState(true);
  if (isAwaitingServer && (!list.isStale || !isOnline || list.error)) setIsAwaitingServer(false);

  const items = useAppSelector((state) => {
    if (!list.isStale) return list.items;
    const firstUnread =
      isAwaitingServer && listIncomingMessages(list.items, lastReadCursor, memberId).at(-1);
    const channel = selectChannelsById(state)[channelId];
    return list.items
      .slice(firstUnread ? list.items.indexOf(firstUnread) + 1 : 0)
      .filter((message) => !isCachedMessageDeleted(message, channel));
  }, shallowEqual);

  return useMemo(() => {
    if (items.length === list.items.length) return list;
    // The oldest message has no row while an older page exists.
    const isLoading = isAwaitingServer && items.length <= Number(list.hasOlder);
    return { ...list, items, value: isLoading ? undefined : items, isLoading };
  }, [list, items, isAwaitingServer]);
}
