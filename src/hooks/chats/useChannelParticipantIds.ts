import { getChannelKind, getDirectMemberIds } from '@clubroom/domain';
import { useMemo } from 'react';
import { useMultiChat } from './useMultiChat';

/** Includes the member. Returns null for a group's channel, whose participants are its members. */
export function useChannelParticipantIds(channelId: string): string[] | null {
  const chat = useMultiChat(channelId);
  return useMemo(
    () =>
      getChannelKind(channelId) === 'multi'
        ? (chat?.memberIds ?? [])
        : getDirectMemberIds(channelId),
    [channelId, chat],
  );
}
