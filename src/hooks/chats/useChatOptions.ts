import { createSearchIndex, getOtherMemberId } from '@clubroom/domain';
import { useMemo } from 'react';
import { useChannels } from './useChannels';
import { useMyGroups } from '../groups/useMyGroups';
import { useMemberLookup } from '../members/useMemberLookup';
import { useMemberId } from '../useAccount';
import type { Subscription } from '../useSubscription';
import { formatMultiChatTitle } from '../../utils/chats/formatMultiChatTitle';

export interface ChatOption {
  id: string;
  title: string;
}

/** Returns the member's chats whose title matches `query`, archived ones included. */
export function useChatOptions(query: string): Subscription<ChatOption[]> {
  const memberId = useMemberId();
  const { value: channels, ...subscription } = useChannels();
  const groups = useMyGroups().value;
  const getMember = useMemberLookup();
  const searchIndex = useMemo(() => {
    const groupNames = new Map(groups?.map(({ id, name }) => [id, name]));
    const options = (channels ?? []).map(({ id, kind, name, memberIds }) => {
      if (kind === 'multi') {
        const otherIds = memberIds?.filter((participantId) => participantId !== memberId) ?? [];
        return { id, title: formatMultiChatTitle(name, otherIds.map(getMember)) };
      }
      const otherId = getOtherMemberId(id, memberId);
      return { id, title: otherId ? getMember(otherId).displayName : (groupNames.get(id) ?? '') };
    });
    return createSearchIndex(options, ({ title }) => title);
  }, [channels, groups, getMember, memberId]);
  return { ...subscription, value: searchIndex.search(query) };
}
