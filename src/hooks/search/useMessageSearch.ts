import {
  getDayRangeBounds,
  getDirectMemberIds,
  hasSearchCriteria,
  isCachedMessageDeleted,
  isChannelInScope,
  type Channel,
  type Message,
  type MessageSearchFilter,
  type MessageSearchScope,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { searchApi } from '../../api/search.api';
import { findMatches } from '../../api/search/findMatches';
import { MessageScan, type MessageScanState } from '../../api/search/MessageScan';
import { useBlockedMemberIds } from '../chats/useBlockedMemberIds';
import { useChannels } from '../chats/useChannels';
import { useMemberLookup } from '../members/useMemberLookup';
import { useAccount, useMemberId } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import type { AppError } from '../../types/AppError';
import { useServices } from '../useServices';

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

function useCachedScanState(channels: Channel[] | undefined): MessageScanState {
  const memberId = useMemberId();
  const { currentData: batches } = searchApi.useListCachedMessagesQuery(
    channels ? { memberId, channelIds: channels.map(({ id }) => id) } : skipToken,
  );
  return useMemo(
    () => ({
      batches: batches ?? [],
      changedMessages: [],
      isScanning: !batches,
      scannedUntil: null,
      error: null,
    }),
    [batches],
  );
}

/**
 * Reads the messages of `channels` from the server, or from the cache while offline. It waits while
 * `channels` is undefined. Another `scope` object cancels the scan and starts a new one.
 */
function useMessageScan(
  scope: MessageSearchScope,
  channels: Channel[] | undefined,
): MessageScanState & { resumeScan: () => void } {
  const { firestore } = useServices().firebase;
  const account = useAccount();
  const isOnline = useIsOnline();
  const scan = useMemo(() => new MessageScan(firestore, scope), [firestore, scope]);
  const serverState = useSyncExternalStore(scan.subscribe, scan.getState);
  const cachedState = useCachedScanState(isOnline ? undefined : channels);

  useEffect(() => {
    if (isOnline && channels) scan.setChannels(channels, account);
  }, [scan, channels, account, isOnline]);

  return { ...(isOnline ? serverState : cachedState), resumeScan: scan.resumeScan };
}

export function useMessageSearch(filter: MessageSearchFilter): MessageSearch {
  const { text, senderId, channelId, firstDay, lastDay, hasAttachment } = filter;
  const isOnline = useIsOnline();
  const blockedIds = useBlockedMemberIds();
  const getMember = useMemberLookup();
  const getName = useCallback((id: string) => getMember(id).displayName, [getMember]);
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
    return findMatches({ batches, changedMessages }, scope, text, getName).filter(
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
    getName,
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
