import { TYPING_THROTTLE_MS } from '@clubroom/domain';
import { useRef } from 'react';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useParticipantStates } from './useParticipantStates';

/** Returns the function that reports each change of the composer. Its writes are throttled. */
export function useTypingSignal(channelId: string): (isTyping: boolean) => void {
  const dispatch = useAppDispatch();
  const memberId = useMemberId();
  const { isSharing } = useParticipantStates(channelId, true);
  const lastSignalMsRef = useRef<number | null>(null);

  return (isTyping) => {
    const lastSignalMs = lastSignalMsRef.current;
    const nowMs = performance.now();
    const isDue =
      lastSignalMs === null ? isTyping : !isTyping || nowMs - lastSignalMs >= TYPING_THROTTLE_MS;
    if (!isSharing || !isDue) return;
    lastSignalMsRef.current = isTyping ? nowMs : null;
    // A denial is not shown: it would disclose that the other member has blocked this one.
    void dispatch(
      participantStatesApi.endpoints.sendTypingSignal.initiate(
        { memberId, channelId, isTyping },
        { track: false },
      ),
    );
  };
}
