import { noop } from 'es-toolkit';
import { useMemo } from 'react';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { createTypingSignal } from './createTypingSignal';
import { useParticipantStates } from './useParticipantStates';

const { sendTypingSignal } = participantStatesApi.endpoints;

/** Returns the function that reports each change of the composer to the other participant. */
export function useTypingSignal(channelId: string): (isTyping: boolean) => void {
  const dispatch = useAppDispatch();
  const memberId = useMemberId();
  const { isSharing } = useParticipantStates(channelId, true);

  return useMemo(() => {
    if (!isSharing) return noop;
    return createTypingSignal((isTyping) => {
      // A denial is not shown: it would disclose that the other member has blocked this one.
      void dispatch(sendTypingSignal.initiate({ memberId, channelId, isTyping }, { track: false }));
    });
  }, [dispatch, memberId, channelId, isSharing]);
}
