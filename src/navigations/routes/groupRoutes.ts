import { AddGroupMembersScreen } from '../../screens/groups/AddGroupMembersScreen/AddGroupMembersScreen';
import { CreateGroupScreen } from '../../screens/groups/CreateGroupScreen/CreateGroupScreen';
import { GroupBansScreen } from '../../screens/groups/GroupBansScreen/GroupBansScreen';
import { GroupScreen } from '../../screens/groups/GroupScreen/GroupScreen';
import { GroupSettingsScreen } from '../../screens/groups/GroupSettingsScreen/GroupSettingsScreen';
import { GroupSelectionPrompt } from '../../screens/groups/GroupsScreen/GroupSelectionPrompt';
import { GroupsScreen } from '../../screens/groups/GroupsScreen/GroupsScreen';
import { GroupSuccessorScreen } from '../../screens/groups/GroupSuccessorScreen/GroupSuccessorScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const groupRoutes = {
  Groups: {
    component: GroupsScreen,
    pane: 'list',
    emptyDetail: GroupSelectionPrompt,
    link: { path: 'groups', tab: 'GroupsTab' },
  },
  Group: {
    component: GroupScreen,
    pane: 'detail',
    link: { path: 'groups/:groupId', tab: 'GroupsTab' },
  },
  GroupSettings: { component: GroupSettingsScreen, pane: 'detail' },
  CreateGroup: { component: CreateGroupScreen, pane: 'detail', isTabBarHidden: true },
  AddGroupMembers: { component: AddGroupMembersScreen, pane: 'detail', isTabBarHidden: true },
  GroupBans: { component: GroupBansScreen, pane: 'detail' },
  GroupSuccessor: { component: GroupSuccessorScreen, pane: 'detail', isTabBarHidden: true },
} satisfies Partial<RouteDefinitions>;
