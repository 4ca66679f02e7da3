import type { ReactElement } from 'react';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import type { AvatarSize } from '../../theme';
import { Avatar } from '../common/Avatar';

interface MemberAvatarProps {
  memberId: string;
  size?: AvatarSize;
}

export function MemberAvatar({ memberId, size }: MemberAvatarProps): ReactElement {
  const { displayName, status } = useMemberSummary(memberId);
  const hasName = status === 'active' || status === 'inactive';
  return <Avatar id={memberId} name={hasName ? displayName : ''} size={size} />;
}
