import { isEqual } from 'es-toolkit/predicate/isEqual';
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

/** `useMemberSummary` for a few members. */
export function useMemberSummaries(memberIds: readonly string[]): MemberSummary[] {
  const encodedEntries = useAppSelector(
    (state) => memberIds.map((memberId) => findEncodedEntry(selectShards(state), memberId)),
    isEqual,
  );
  const isPending = useAppSelector(
    (state) => encodedEntries.includes(undefined) && selectIsDirectoryPending(state),
  );
  return memberIds.map((id, index) => createMemberSummary(id, encodedEntries[index], isPending));
}
