import type { Cursor } from '@clubroom/domain';
import { useEffect, useState } from 'react';
import type { PaginatedList } from '../usePaginatedList';

export interface ListScan {
  /** True while it reads further pages by itself. */
  isScanning: boolean;
  /** True once it has read a batch, until `resumeSearch`. */
  isPaused: boolean;
  /** The creation time of the oldest item that was read. Null once nothing is left. */
  scannedUntil: number | null;
  resumeSearch: () => void;
}

/** Reads older pages of `list` while `needsMatches`, and pauses after every `batchSize` items. */
export function useListScan(
  { items, hasOlder, loadOlder }: PaginatedList<Cursor>,
  { needsMatches, batchSize }: { needsMatches: boolean; batchSize: number },
): ListScan {
  const [batchStartIndex, setBatchStartIndex] = useState(0);
  const isPaused = hasOlder && items.length >= batchStartIndex + batchSize;
  const isScanning = hasOlder && !isPaused && needsMatches;
  useEffect(() => {
    if (isScanning) loadOlder();
  }, [isScanning, loadOlder, items]);

  return {
    isScanning,
    isPaused,
    scannedUntil: hasOlder ? (items.at(-1)?.createdAt ?? null) : null,
    resumeSearch: () => {
      setBatchStartIndex(items.length);
      loadOlder();
    },
  };
}
