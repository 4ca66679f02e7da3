import { MemberSelectionPrompt } from '../../screens/members/DirectoryScreen/MemberSelectionPrompt';
import { DirectoryScreen } from '../../screens/members/DirectoryScreen/DirectoryScreen';
import { EditProfileScreen } from '../../screens/members/EditProfileScreen/EditProfileScreen';
import { MemberProfileScreen } from '../../screens/members/MemberProfileScreen/MemberProfileScreen';
import { SettingSelectionPrompt } from '../../screens/members/OwnProfileScreen/SettingSelectionPrompt';
import { OwnProfileScreen } from '../../screens/members/OwnProfileScreen/OwnProfileScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const memberRoutes = {
  Directory: {
    component: DirectoryScreen,
    pane: 'list',
    emptyDetail: MemberSelectionPrompt,
    link: { path: 'members', tab: 'FeedTab' },
  },
  MemberProfile: {
    component: MemberProfileScreen,
    pane: 'detail',
    link: { path: 'members/:memberId', tab: 'FeedTab' },
  },
  OwnProfile: { component: OwnProfileScreen, pane: 'list', emptyDetail: SettingSelectionPrompt },
  EditProfile: { component: EditProfileScreen, pane: 'detail', isTabBarHidden: true },
} satisfies Partial<RouteDefinitions>;
