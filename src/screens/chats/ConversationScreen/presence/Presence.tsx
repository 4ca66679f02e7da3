import { compareCursors, type Cursor, type Message } from '@clubroom/domain';
import { noop } from 'es-toolkit/function/noop';
import { memo, useEffect } from 'react';
import { useStore } from 'react-redux';
import { participantStatesApi } from '../../../../api/participantStates.api';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { useIsScreenPreloaded } from '../../../../hooks/useIsScreenPreloaded';
import type { RootState } from '../../../../reducers';
import { receiptSent } from '../../../../reducers/chats.reducer';
import { selectDraft, selectSubmittedDrafts } from '../../../../reducers/drafts.reducer';
import { createTypingSignal } from './createTypingSignal';
import { useParticipantStates } from './useParticipantStates';

export interface PresenceProps {
  channelId: string;
  /** Newest first. */
  messages: readonly Message[];
  lastReadCursor: Cursor | null;
  /** Receives the other participant's `readAt`, or null without receipts. */
  onSeenUntilChange: (seenUntil: number | null) => void;
}

const { sendReadReceipt, sendTypingSignal } = participantStatesApi.endpoints;

/** While `isSharing`, reports each change of the draft's text to the other participant. */
function useTypingSignal(channelId: string, isSharing: boolean): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const memberId = useMemberId();

  useEffect(() => {
    if (!isSharing) return undefined;
    const { reportTyping, reportSend } = createTypingSignal((isTyping) => {
      // A denial is not shown: it would disclose that the other member has blocked this one.
      void dispatch(sendTypingSignal.initiate({ memberId, channelId, isTyping }, { track: false }));
    });
    let previousText = selectDraft(store.getState(), channelId).text;
    return store.subscribe(() => {
      if (channelId in selectSubmittedDrafts(store.getState())) reportSend();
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
  isSharing: boolean,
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
  const isDue = useAppSelector(
    ({ chats }) => readAt !== undefined && readAt > (chats.readState.receiptTimes[channelId] ?? 0),
  );

  useEffect(() => {
    if (readAt === undefined || !isDue) return;
    // The rules deny a receipt that another device has passed.
    dispatch(sendReadReceipt.initiate({ memberId, channelId, readAt }, { track: false }))
      .unwrap()
      .then(() => dispatch(receiptSent({ channelId, readAt })), noop);
  }, [dispatch, memberId, channelId, readAt, isDue]);
}

/** Exchanges receipts and sends typing signals in an open direct chat. It renders nothing. */
export const Presence = memo(function Presence({
  channelId,
  messages,
  lastReadCursor,
  onSeenUntilChange,
}: PresenceProps): null {
  const states = useParticipantStates(channelId);
  useReadReceipts(channelId, states.isSharing, messages, lastReadCursor);
  useTypingSignal(channelId, states.isSharing);

  const seenUntil = states.otherState?.readAt ?? null;
  useEffect(() => {
    onSeenUntilChange(seenUntil);
    return () => onSeenUntilChange(null);
  }, [seenUntil, onSeenUntilChange]);
  return null;
});
