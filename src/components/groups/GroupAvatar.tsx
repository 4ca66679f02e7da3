import type { Group } from '@clubroom/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Avatar } from '../common/Avatar';

interface GroupAvatarProps extends Pick<ComponentProps<typeof Avatar>, 'size'> {
  group: Pick<Group, 'id' | 'name'>;
}

export function GroupAvatar({ group, size }: GroupAvatarProps): ReactElement {
  return <Avatar id={group.id} name={group.name} size={size} shape="square" />;
}
