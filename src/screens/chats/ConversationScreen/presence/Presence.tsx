import type { Cursor, Message } from '@clubroom/domain';
import { memo, useEffect } from 'react';
import { useParticipantStates } from './useParticipantStates';
import { useReadReceipts } from './useReadReceipts';
import { useTypingSignal } from './useTypingSignal';

export interface PresenceProps {
  channelId: string;
  /** Newest first. */
  messages: readonly Message[];
  lastReadCursor: Cursor | null;
  /** Receives the other participant's `readAt`, or null without receipts. */
  onSeenUntilChange: (seenUntil: number | null) => void;
}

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
});
