import { isEqual } from 'es-toolkit/predicate/isEqual';
import { selectShards } from '../../store/members/directorySelectors';
import type { MemberSummary } from '../../types/MemberSummary';
import { useAppSelector } from '../useAppStore';
import { createMemberSummary, findEncodedEntry, selectIsDirectoryPending } from './memberSummaries';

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
