import {
  canReadMessage,
  getChannelKind,
  getDayRangeBounds,
  hasSearchCriteria,
  isCachedMessageDeleted,
  isChannelInScope,
  type Channel,
  type Message,
  type MessageSearchFilter,
  type MessageSearchScope,
} from '@clubroom/domain';
import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { findMatches } from '../../api/search/findMatches';
import { MessageScan, type MessageScanState } from '../../api/search/MessageScan';
import { useBlockedMemberIds } from '../chats/useBlockedMemberIds';
import { useChannels } from '../chats/useChannels';
import { useMemberLookup } from '../members/useMemberLookup';
import { useAccount } from '../useAccount';
import { useAppDispatch } from '../useAppStore';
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

/** Waits while `channels` is undefined. Another `scope` object starts a new scan. */
function useMessageScan(
  scope: MessageSearchScope,
  channels: Channel[] | undefined,
): MessageScanState & { resumeScan: () => void } {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const isOnline = useIsOnline();
  const scan = useMemo(
    () => dispatch((_dispatch, _getState, services) => new MessageScan(services, scope)),
    [dispatch, scope],
  );
  const state = useSyncExternalStore(scan.subscribe, scan.getState);

  useEffect(() => {
    if (channels) scan.setChannels(channels, account, isOnline);
  }, [scan, channels, account, isOnline]);

  return { ...state, resumeScan: scan.resumeScan };
}

export function useMessageSearch(filter: MessageSearchFilter): MessageSearch {
  const { text, senderId, channelId, firstDay, lastDay, hasAttachment } = filter;
  const isOnline = useIsOnline();
  const account = useAccount();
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
  const { batches, resultStartMs } = scan;

  const matches = useMemo(() => {
    if (isIdle) return [];
    const channelsById = new Map(channels?.map((channel) => [channel.id, channel]));
    // The conversation collapses a blocked member's messages only in groups.
    const isDirectChatSelected =
      scope.channelId !== null && getChannelKind(scope.channelId) === 'direct';
    const shouldIncludeBlocked = isDirectChatSelected || scope.senderId !== null;
    return findMatches({ batches, resultStartMs }, scope, text, getName).filter(
      (message) =>
        channelsById.has(message.channelId) &&
        canReadMessage(account, message) &&
        !isCachedMessageDeleted(message, channelsById.get(message.channelId)) &&
        (!hasAttachment || message.attachments.length > 0) &&
        (shouldIncludeBlocked || !blockedIds.has(message.senderId)),
    );
  }, [
    isIdle,
    account,
    channels,
    batches,
    resultStartMs,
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
