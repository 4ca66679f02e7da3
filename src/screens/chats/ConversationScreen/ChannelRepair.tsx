import { SECOND_MS, type Message } from '@clubroom/domain';
import { useEffect, useRef } from 'react';
import { chatsApi } from '../../../api/chats.api';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { selectIsChannelOutdated } from '../../../store/chats/chatListSelectors';

const OPENING_DELAY_MS = SECOND_MS;
/** While the chat is open, every message precedes the channel update of its trigger. */
const TRIGGER_TIMEOUT_MS = 30 * SECOND_MS;

interface ChannelRepairProps {
  channelId: string;
  /** Null until the server has confirmed them. */
  messages: readonly Message[] | null;
}

/** Calls `repairChannel` when a lost trigger event has left the channel outdated. It renders nothing. */
export function ChannelRepair({ channelId, messages }: ChannelRepairProps): null {
  const dispatch = useAppDispatch();
  const isOutdated = useAppSelector(
    (state) => messages && selectIsChannelOutdated(state, channelId, messages),
  );
  const delayMsRef = useRef(OPENING_DELAY_MS);

  useEffect(() => {
    if (isOutdated === false) delayMsRef.current = TRIGGER_TIMEOUT_MS;
    if (!isOutdated) return undefined;
    const timer = setTimeout(() => {
      dispatch(chatsApi.endpoints.repairChannel.initiate({ channelId }, { track: false }))
        .unwrap()
        .catch((error: unknown) =>
          console.warn(`repairChannel failed: channelId=${channelId}`, error),
        );
    }, delayMsRef.current);
    return () => clearTimeout(timer);
  }, [dispatch, channelId, isOutdated]);
  return null;
}
