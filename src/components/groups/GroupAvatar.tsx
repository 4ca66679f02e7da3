import type { Group } from '@clubroom/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Avatar } from '../common/Avatar';
import { GroupCover } from './GroupCover';

interface GroupAvatarProps extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  /** While `cover` is unknown, the avatar shows initials. */
  group: Pick<Group, 'id' | 'name'> & Partial<Pick<Group, 'cover'>>;
}

export function GroupAvatar({ group, size }: GroupAvatarProps): ReactElement {
  return (
    <Avatar id={group.id} name={group.name} size={size} shape="square">
      {group.cover !== undefined && <GroupCover group={group} />}
    </Avatar>
  );
}
