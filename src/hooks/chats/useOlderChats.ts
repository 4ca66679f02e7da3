import { useEffect } from 'react';
import { olderChatsRequested, selectHasOlderChats } from '../../reducers/chats.reducer';
import { useAppDispatch, useAppSelector } from '../useAppStore';

/** Loads page after page of direct chats while `shouldLoad` is true. Returns true if more exist. */
export function useOlderChats(shouldLoad: boolean): boolean {
  const dispatch = useAppDispatch();
  const hasOlderChats = useAppSelector(selectHasOlderChats);
  const maxCount = useAppSelector((state) => state.chats.maxDirectChannelCount);
  useEffect(() => {
    if (shouldLoad && hasOlderChats) dispatch(olderChatsRequested());
  }, [dispatch, shouldLoad, hasOlderChats, maxCount]);
  return hasOlderChats;
}
