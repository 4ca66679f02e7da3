import { getDirectChannelId, getOtherMemberId, getWriteRestriction } from '@clubroom/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useChatOptions, type ChatOption } from '../../../hooks/chats/useChatOptions';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useAccount } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import type { Subscription } from '../../../hooks/useSubscription';

const MAX_MEMBER_COUNT = 50;

/** Lists the open chats that match `query` and, in a search, the members without a chat so far. */
export function useForwardOptions(query: string): Subscription<ChatOption[]> {
  const account = useAccount();
  const memberId = account.id;
  const myGroups = useMyGroups().value;
  const nowMs = useNow();
  const blockedMemberIds = useBlockedMemberIds();
  const getMember = useMemberLookup();
  const chats = useChatOptions(query);
  const newChats = useMemberSearch(query)
    .slice(0, query.trim() === '' ? 0 : MAX_MEMBER_COUNT)
    .filter(({ id }) => id !== memberId)
    .map(({ id, displayName }) => ({ id: getDirectChannelId(memberId, id), title: displayName }));

  function isOpen({ id }: ChatOption): boolean {
    const group = myGroups?.find(({ chatChannelId }) => chatChannelId === id);
    if (group) return getWriteRestriction(account, group, 'message', nowMs) === null;
    const otherId = getOtherMemberId(id, memberId);
    return (
      otherId === null || (getMember(otherId).status === 'active' && !blockedMemberIds.has(otherId))
    );
  }

  return {
    ...chats,
    value: chats.value && uniqBy([...chats.value, ...newChats], ({ id }) => id).filter(isOpen),
  };
}
