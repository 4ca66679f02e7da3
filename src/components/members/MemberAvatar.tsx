import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { hasProfile } from '../../hooks/members/memberSummaries';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import type { AvatarSize } from '../../theme';
import { Avatar } from '../common/Avatar';
import { MediaImage } from '../media/MediaImage';

interface MemberAvatarProps {
  memberId: string;
  size?: AvatarSize;
  shape?: 'round' | 'square';
}

export function MemberAvatar({ memberId, size, shape }: MemberAvatarProps): ReactElement {
  const member = useMemberSummary(memberId);
  const { displayName, photoUrl } = member;
  return (
    <Avatar id={memberId} name={hasProfile(member) ? displayName : ''} size={size} shape={shape}>
      {photoUrl !== null && <MediaImage url={photoUrl} style={StyleSheet.absoluteFill} />}
    </Avatar>
  );
}
