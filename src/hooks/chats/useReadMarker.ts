import type { Cursor } from '@clubroom/domain';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { chatRead } from '../../reducers/chats.reducer';
import { selectReadCursor } from '../../store/chats/channelSelectors';
import { selectChatListStatus } from '../../store/chats/chatListSelectors';
import { markChatRead } from '../../store/chats/markChatRead';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useIsOnline } from '../useIsOnline';

interface ReadMarker {
  /** In a group it is at least the time of joining. Null if nothing was read. */
  lastReadCursor: Cursor | null;
  isLoading: boolean;
  /** Never moves the cursor back. Offline, the cursor is saved once the connection returns. */
  markRead: (cursor: Cursor) => void;
  markAllRead: () => void;
}

export function useReadMarker(channelId: string): ReadMarker {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const readCursor = useAppSelector((state) => selectReadCursor(state, channelId), shallowEqual);
  const isListLoading = useAppSelector((state) => {
    const { isStale, error } = selectChatListStatus(state);
    return isStale && error === null;
  });
  const markRead = useCallback(
    (cursor: Cursor) => {
      dispatch(chatRead({ channelId, cursor }));
    },
    [dispatch, channelId],
  );
  const markAllRead = useCallback(() => dispatch(markChatRead(channelId)), [dispatch, channelId]);
  const isLoading = readCursor === undefined && isOnline && isListLoading;
  return { lastReadCursor: readCursor ?? null, isLoading, markRead, markAllRead };
}
