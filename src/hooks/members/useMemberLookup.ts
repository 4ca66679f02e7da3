import { useCallback } from 'react';
import { selectShards } from '../../store/members/directorySelectors';
import type { MemberSummary } from '../../types/MemberSummary';
import { useAppSelector } from '../useAppStore';
import { createMemberSummary, findEncodedEntry, selectIsDirectoryPending } from './memberSummaries';

/** Returns a function that resolves any member id. It changes whenever the directory does. */
export function useMemberLookup(): (memberId: string) => MemberSummary {
  const shards = useAppSelector(selectShards);
  const isPending = useAppSelector(selectIsDirectoryPending);
  return useCallback(
    (memberId) => createMemberSummary(memberId, findEncodedEntry(shards, memberId), isPending),
    [shards, isPending],
  );
}
