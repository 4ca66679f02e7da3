export type GroupDeparture = 'leave' | 'stepDown';

export type GroupRoutes = {
  Groups: { initialTab?: 'mine' | 'discover' } | undefined;
  Group: { groupId: string };
  GroupSettings: { groupId: string; initialTab?: 'requests' };
  CreateGroup: undefined;
  AddGroupMembers: { groupId: string };
  GroupBans: { groupId: string };
  /** The last admin picks a successor, which completes `departure`. */
  GroupSuccessor: { groupId: string; departure: GroupDeparture };
};
