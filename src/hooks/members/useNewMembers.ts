import { HOUR_MS, isNewMember, type DirectoryEntry } from '@clubroom/domain';
import { useMemo } from 'react';
import { isMemberListed, selectUnsortedMembers } from '../../store/members/directorySelectors';
import { useBlockedMemberIds } from '../chats/useBlockedMemberIds';
import { useMemberId } from '../useAccount';
import { useAppSelector } from '../useAppStore';
import { useNow } from '../useNow';

/** Returns the new members whom the signed-in member could welcome, newest first. */
export function useNewMembers(): DirectoryEntry[] {
  const members = useAppSelector(selectUnsortedMembers);
  const blockedIds = useBlockedMemberIds();
  const ownId = useMemberId();
  const nowMs = useNow(HOUR_MS);
  return useMemo(
    () =>
      members
        // A roster date can be in the future, and `nowMs` is up to an hour old.
        .filter(({ joinedAt }) => isNewMember(joinedAt, nowMs) && joinedAt <= nowMs + HOUR_MS)
        .filter((member) => isMemberListed(member) && member.id !== ownId)
        .filter(({ id }) => !blockedIds.has(id))
        .sort((left, right) => right.joinedAt - left.joinedAt),
    [members, blockedIds, ownId, nowMs],
  );
}
