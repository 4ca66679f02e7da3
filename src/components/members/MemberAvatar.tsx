import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
  const { displayName, photoUrl, status } = useMemberSummary(memberId);
  const hasName = status === 'active' || status === 'inactive';
  return (
    <Avatar id={memberId} name={hasName ? displayName : ''} size={size} shape={shape}>
      {photoUrl !== null && <MediaImage url={photoUrl} style={StyleSheet.absoluteFill} />}
    </Avatar>
  );
}
