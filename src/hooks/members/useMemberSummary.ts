import { useMemo } from 'react';
import { selectShards } from '../../store/members/directorySelectors';
import type { MemberSummary } from '../../types/MemberSummary';
import { useAppSelector } from '../useAppStore';
import { createMemberSummary, findEncodedEntry, selectIsDirectoryPending } from './memberSummaries';

/** Resolves `memberId` on the device. The caller renders again only when that member changes. */
export function useMemberSummary(memberId: string): MemberSummary {
  const encodedEntry = useAppSelector((state) => findEncodedEntry(selectShards(state), memberId));
  const isPending = useAppSelector(
    (state) => encodedEntry === undefined && selectIsDirectoryPending(state),
  );
  return useMemo(
    () => createMemberSummary(memberId, encodedEntry, isPending),
    [memberId, encodedEntry, isPending],
  );
}
