export type GroupRoutes = {
  Groups: undefined;
  Group: { groupId: string };
  GroupSettings: { groupId: string; initialTab?: 'requests' };
};
