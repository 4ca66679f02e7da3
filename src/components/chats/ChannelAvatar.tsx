import { getChannelKind, getOtherMemberId } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useMemberId } from '../../hooks/useAccount';
import type { AvatarSize } from '../../theme';
import { GroupAvatar } from '../groups/GroupAvatar';
import { MemberAvatar } from '../members/MemberAvatar';
import { MultiChatAvatar } from './MultiChatAvatar';

interface ChannelAvatarProps {
  channelId: string;
  title: string;
  size?: AvatarSize;
}

export function ChannelAvatar({ channelId, title, size }: ChannelAvatarProps): ReactElement {
  const otherMemberId = getOtherMemberId(channelId, useMemberId());
  if (getChannelKind(channelId) === 'multi')
    return <MultiChatAvatar channelId={channelId} size={size} />;
  return otherMemberId === null ? (
    <GroupAvatar group={{ id: channelId, name: title }} size={size} />
  ) : (
    <MemberAvatar memberId={otherMemberId} size={size} />
  );
}
