export function useTabBadgeCounts(): Record<'ChatsTab' | 'GroupsTab', number> {
  return {
    ChatsTab: 0,

    GroupsTab: 0,
  };
}
