export type GroupDeparture = 'leave' | 'stepDown';

export type GroupRoutes = {
  Groups: { tab?: 'mine' | 'discover' } | undefined;
  Group: { groupId: string };
  GroupSettings: { groupId: string; tab?: 'details' | 'members' | 'requests' | 'activity' };
  CreateGroup: undefined;
  AddGroupMembers: { groupId: string };
  GroupBans: { groupId: string };
  /** The last admin picks a successor, which completes `departure`. */
  GroupSuccessor: { groupId: string; departure: GroupDeparture };
};
