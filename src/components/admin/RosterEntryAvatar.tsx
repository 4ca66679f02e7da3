import type { ReactElement } from 'react';
import type { RosterPerson } from '../../types/RosterPerson';
import type { AvatarSize } from '../../theme/scales';
import { Avatar } from '../common/Avatar';
import { MemberAvatar } from '../members/MemberAvatar';

interface RosterEntryAvatarProps {
  person: RosterPerson;
  size?: AvatarSize;
}

export function RosterEntryAvatar({ person, size }: RosterEntryAvatarProps): ReactElement {
  return person.profile ? (
    <MemberAvatar memberId={person.profile.id} size={size} />
  ) : (
    <Avatar id={person.id} name={person.label} size={size} />
  );
}
