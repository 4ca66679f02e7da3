import type { ShareTarget } from '@clubroom/domain';
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import type { AppNavigationProp } from '../../types/navigation';

/** Returns a function that opens `target` above the current screen, or null outside the navigator. */
export function useOpenShareTarget(): ((target: ShareTarget) => void) | null {
  const navigation = useContext(NavigationContext) as AppNavigationProp | undefined;
  if (navigation === undefined) return null;
  return ({ collection, id }) => {
    switch (collection) {
      case 'posts':
        navigation.navigate('PostDetail', { postId: id });
        break;
      case 'events':
        navigation.navigate('EventDetail', { eventId: id });
        break;
      case 'groups':
        navigation.navigate('Group', { groupId: id });
        break;
      case 'invitations':
        navigation.navigate('AcceptInvitation', { secret: id });
        break;
      case 'members':
        navigation.navigate('MemberProfile', { memberId: id });
        break;
    }
  };
}
