import {
  getDayRangeBounds,
  getDirectMemberIds,
  hasSearchCriteria,
  isCachedMessageDeleted,
  isChannelInScope,
  type Message,
  type MessageSearchFilter,
} from '@clubroom/domain';
import { useMemo } from 'react';
import { findMatches } from '../../api/search/findMatches';
import { useBlockedMemberIds } from '../chats/useBlockedMemberIds';
import { useChannels } from '../chats/useChannels';
import { useMessageScan } from './useMessageScan';
import { useIsOnline } from '../useIsOnline';
import type { AppError } from '../../types/AppError';

export interface MessageSearch {
  /** Newest first. */
  matches: Message[];
  /** `idle` has no criteria. `stopped` has paused, failed or reached the end. */
  status: 'idle' | 'searching' | 'stopped';
  /** How far back the search has looked, in epoch ms. Null once nothing is left. */
  scannedUntil: number | null;
  error: AppError | null;
  /** Continues after a pause or an error. */
  resumeSearch: () => void;
}

export function useMessageSearch(filter: MessageSearchFilter): MessageSearch {
  const { text, senderId, channelId, firstDay, lastDay, hasAttachment } = filter;
  const isOnline = useIsOnline();
  const blockedIds = useBlockedMemberIds();
  const { value: allChannels, isStale, error: channelError, retry } = useChannels();
  const isIdle = !hasSearchCriteria(filter);

  const scope = useMemo(
    () => ({ senderId, channelId, ...getDayRangeBounds({ firstDay, lastDay }) }),
    [senderId, channelId, firstDay, lastDay],
  );
  const channels = useMemo(
    () => allChannels?.filter(({ id }) => isChannelInScope(id, scope)),
    [allChannels, scope],
  );
  // A partial chat list would end the search early with "No messages found".
  const isWaiting = isIdle || (isStale && isOnline);
  const scan = useMessageScan(scope, isWaiting ? undefined : channels);
  const { batches, changedMessages } = scan;

  const matches = useMemo(() => {
    if (isIdle) return [];
    const channelsById = new Map(channels?.map((channel) => [channel.id, channel]));
    // The conversation collapses a blocked member's messages only in groups.
    const isDirectChatSelected =
      scope.channelId !== null && getDirectMemberIds(scope.channelId) !== null;
    const shouldIncludeBlocked = isDirectChatSelected || scope.senderId !== null;
    return findMatches({ batches, changedMessages }, scope, text).filter(
      (message) =>
        channelsById.has(message.channelId) &&
        (isOnline || !isCachedMessageDeleted(message, channelsById.get(message.channelId))) &&
        (!hasAttachment || message.attachments.length > 0) &&
        (shouldIncludeBlocked || !blockedIds.has(message.senderId)),
    );
  }, [
    isIdle,
    isOnline,
    channels,
    batches,
    changedMessages,
    scope,
    text,
    hasAttachment,
    blockedIds,
  ]);

  const activeStatus = scan.isScanning && channelError === null ? 'searching' : 'stopped';
  return {
    matches,
    status: isIdle ? 'idle' : activeStatus,
    scannedUntil: scan.scannedUntil,
    error: channelError ?? scan.error,
    resumeSearch: channelError ? retry : scan.resumeScan,
  };
}
