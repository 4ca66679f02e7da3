import { compareCursors, type Cursor, type Message } from '@clubroom/domain';
import { useEffect, useEffectEvent } from 'react';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import type { ParticipantStates } from './useParticipantStates';

/** Keeps the member's receipt equal to `lastReadCursor`, which also repairs one lost offline. */
export function useReadReceipts(
  channelId: string,
  { ownState, isSharing }: ParticipantStates,
  messages: readonly Message[],
  lastReadCursor: Cursor | null,
): void {
  const dispatch = useAppDispatch();
  const memberId = useMemberId();
  const readAt =
    isSharing && lastReadCursor
      ? messages.find(
          (message) =>
            message.senderId !== memberId && compareCursors(message, lastReadCursor) <= 0,
        )?.createdAt
      : undefined;

  // `ownState` is no dependency: a denied write reverts it, which would repeat the write forever.
  const sendReceipt = useEffectEvent((nextReadAt: number) => {
    if (nextReadAt <= (ownState?.readAt ?? 0)) return;
    void dispatch(
      participantStatesApi.endpoints.sendReadReceipt.initiate(
        { memberId, channelId, readAt: nextReadAt },
        { track: false },
      ),
    );
  });
  useEffect(() => {
    if (readAt !== undefined) sendReceipt(readAt);
  }, [readAt]);
}
