import { normalizeSearchText } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useBlocks } from '../../../hooks/chats/useBlocks';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import type { Subscription } from '../../../hooks/useSubscription';
import type { MemberSummary } from '../../../types/MemberSummary';

/** Returns the blocked members by name. */
export function useBlockedMembers(): Subscription<MemberSummary[]> {
  const blocks = useBlocks();
  const getMember = useMemberLookup();
  const members = blocks.value?.map(({ blockedMemberId }) => getMember(blockedMemberId));
  return {
    ...blocks,
    value: members && sortBy(members, [({ displayName }) => normalizeSearchText(displayName)]),
  };
}
