import { usePendingRequestCount } from '../hooks/groups/usePendingRequestCount';

export function useTabBadgeCounts(): Record<'ChatsTab' | 'GroupsTab', number> {
  return {
    ChatsTab: 0,

    GroupsTab: usePendingRequestCount(),
  };
}
