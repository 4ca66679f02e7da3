import { getChannelKind, getOtherMemberId } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { groupsApi } from '../../api/groups.api';
import { useMemberId } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppStore';
import { createLiveSelector } from '../../store/liveQueries';
import type { AvatarSize } from '../../theme';
import { GroupAvatar } from '../groups/GroupAvatar';
import { MemberAvatar } from '../members/MemberAvatar';
import { MultiChatAvatar } from './MultiChatAvatar';

/** The source of `title` holds the subscription, so a row needs none of its own. */
const selectJoinedGroups = createLiveSelector(groupsApi.endpoints.getJoinedGroups);

interface ChannelAvatarProps {
  channelId: string;
  title: string;
  size?: AvatarSize;
}

export function ChannelAvatar({ channelId, title, size }: ChannelAvatarProps): ReactElement {
  const otherMemberId = getOtherMemberId(channelId, useMemberId());
  const group = useAppSelector((state) =>
    selectJoinedGroups(state).value?.find(({ id }) => id === channelId),
  );
  if (getChannelKind(channelId) === 'multi')
    return <MultiChatAvatar channelId={channelId} size={size} />;
  return otherMemberId === null ? (
    <GroupAvatar group={group ?? { id: channelId, name: title }} size={size} />
  ) : (
    <MemberAvatar memberId={otherMemberId} size={size} />
  );
}
