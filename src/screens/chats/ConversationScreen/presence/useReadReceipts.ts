import { compareCursors, type Cursor, type Message } from '@clubroom/domain';
import { useEffect, useEffectEvent } from 'react';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useParticipantStates } from './useParticipantStates';

/**
 * Keeps the member's receipt equal to `lastReadCursor`, which also repairs a receipt that was
 * lost offline. Returns the other participant's `readAt`.
 */
export function useReadReceipts(
  channelId: string,
  isOpen: boolean,
  messages: readonly Message[],
  lastReadCursor: Cursor | null,
): number | null {
  const dispatch = useAppDispatch();
  const memberId = useMemberId();
  const { ownState, otherState, isSharing } = useParticipantStates(channelId, isOpen);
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

  return otherState?.readAt ?? null;
}
