import type { Channel, MessageSearchScope } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { searchApi } from '../../api/search.api';
import { MessageScan, type MessageScanState } from '../../api/search/MessageScan';
import { useAccount, useMemberId } from '../useAccount';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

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
export function useMessageScan(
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
