import { useEffect } from 'react';
import { channelHidden, channelShown } from '../../reducers/chats.reducer';
import { useAppDispatch } from '../useAppStore';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useServices } from '../useServices';

/** While the screen is visible, hides new pushes of `channelId` and dismisses its earlier ones. */
export function useSuppressChannelPush(channelId: string): void {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    dispatch(channelShown(channelId));
    push.dismiss({ type: 'channel', id: channelId }).catch((error: unknown) => {
      console.warn(`Cannot dismiss the notifications of channel ${channelId}`, error);
    });
    return () => {
      dispatch(channelHidden(channelId));
    };
  }, [dispatch, push, channelId, isVisible]);
}
