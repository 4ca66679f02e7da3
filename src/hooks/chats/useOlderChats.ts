import { useEffect } from 'react';
import {
  selectHasOlderChats,
  selectMaxDirectChannelCount,
} from '../../store/chats/channelSelectors';
import { loadOlderChats } from '../../store/chats/loadUnreadChats';
import { useAppDispatch, useAppSelector } from '../useAppStore';

/** Loads page after page of direct chats while `shouldLoad` is true. Returns true if more exist. */
export function useOlderChats(shouldLoad: boolean): boolean {
  const dispatch = useAppDispatch();
  const hasOlderChats = useAppSelector(selectHasOlderChats);
  const maxCount = useAppSelector(selectMaxDirectChannelCount);
  useEffect(() => {
    if (shouldLoad && hasOlderChats) dispatch(loadOlderChats());
  }, [dispatch, shouldLoad, hasOlderChats, maxCount]);
  return hasOlderChats;
}
