import { compareCursors, type Cursor, type Message } from '@clubroom/domain';
import { memo, useEffect, useEffectEvent } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useIsScreenPreloaded } from '../../../../hooks/useIsScreenPreloaded';
import type { RootState } from '../../../../reducers';
import { selectDraft } from '../../../../reducers/drafts.reducer';
import { createTypingSignal } from './createTypingSignal';
import { useParticipantStates, type ParticipantStates } from './useParticipantStates';

export interface PresenceProps {
  channelId: string;
  /** Newest first. */
  messages: readonly Message[];
  lastReadCursor: Cursor | null;
  /** Receives the other participant's `readAt`, or null without receipts. */
  onSeenUntilChange: (seenUntil: number | null) => void;
}

const { sendTypingSignal } = participantStatesApi.endpoints;

/** While `isSharing`, reports each change of the draft's text to the other participant. */
function useTypingSignal(channelId: string, isSharing: boolean): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const memberId = useMemberId();

  useEffect(() => {
    if (!isSharing) return undefined;
    const reportTyping = createTypingSignal((isTyping) => {
      // A denial is not shown: it would disclose that the other member has blocked this one.
      void dispatch(sendTypingSignal.initiate({ memberId, channelId, isTyping }, { track: false }));
    });
    let previousText = selectDraft(store.getState(), channelId).text;
    return store.subscribe(() => {
      const { text } = selectDraft(store.getState(), channelId);
      if (text === previousText) return;
      previousText = text;
      reportTyping(text !== '');
    });
  }, [store, dispatch, memberId, channelId, isSharing]);
}

/** Keeps the member's receipt equal to `lastReadCursor`, which also repairs one lost offline. */
function useReadReceipts(
  channelId: string,
  { ownState, isSharing }: ParticipantStates,
  messages: readonly Message[],
  lastReadCursor: Cursor | null,
): void {
  const dispatch = useAppDispatch();
  const memberId = useMemberId();
  const isPreloaded = useIsScreenPreloaded();
  const readAt =
    isSharing && !isPreloaded && lastReadCursor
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

// Without a comparator, `memo` freezes the component's effect events in React 19.2.
/** Exchanges receipts and sends typing signals in an open direct chat. It renders nothing. */
export const Presence = memo(function Presence({
  channelId,
  messages,
  lastReadCursor,
  onSeenUntilChange,
}: PresenceProps): null {
  const states = useParticipantStates(channelId);
  useReadReceipts(channelId, states, messages, lastReadCursor);
  useTypingSignal(channelId, states.isSharing);

  const seenUntil = states.otherState?.readAt ?? null;
  useEffect(() => {
    onSeenUntilChange(seenUntil);
    return () => onSeenUntilChange(null);
  }, [seenUntil, onSeenUntilChange]);
  return null;
}, shallowEqual);
