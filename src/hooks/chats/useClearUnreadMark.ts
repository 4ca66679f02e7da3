import { useEffect, useEffectEvent } from 'react';
import { selectChatSources, selectIsChatMarkedUnread } from '../../store/chats/channelSelectors';
import { useEnqueueOperation } from '../outbox/useEnqueueOperation';
import { useAppSelector } from '../useAppStore';
import { useIsScreenVisible } from '../useIsScreenVisible';

/**
 * Undoes "Mark as unread" when the chat becomes visible, or is opened again with a new `params`
 * object. A mark that is set while the chat is open beside the list stays.
 */
export function useClearUnreadMark(params: { channelId: string }): void {
  const { channelId } = params;
  const enqueueOperation = useEnqueueOperation();
  const isVisible = useIsScreenVisible();
  const isMarkedUnread = useAppSelector((state) => selectIsChatMarkedUnread(state, channelId));
  // A push or a link can open the chat before the cache and the server have responded.
  const prefsOrigin = useAppSelector((state) => {
    const { value, isStale } = selectChatSources(state).prefs;
    return value && (isStale ? 'cache' : 'server');
  });

  const clearMark = useEffectEvent(() => {
    const payload = { channelId, isMarkedUnread: false };
    if (isMarkedUnread) enqueueOperation({ type: 'setChatMarkedUnread', payload });
  });
  useEffect(() => {
    if (isVisible) clearMark();
  }, [isVisible, params, prefsOrigin]);
}
