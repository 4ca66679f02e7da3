import { normalizeSearchText } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { blocksApi } from '../../../api/blocks.api';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useSubscription, type Subscription } from '../../../hooks/useSubscription';
import type { MemberSummary } from '../../../types/MemberSummary';

/** Returns the blocked members by name. */
export function useBlockedMembers(): Subscription<MemberSummary[]> {
  const blocks = useSubscription(blocksApi.endpoints.getBlocks, undefined);
  const blockedMemberIds = useBlockedMemberIds();
  const getMember = useMemberLookup();
  const members = blocks.value && [...blockedMemberIds].map((id) => getMember(id));
  return {
    ...blocks,
    value: members && sortBy(members, [({ displayName }) => normalizeSearchText(displayName)]),
  };
}
