import { ChatSelectionPrompt } from '../../components/chats/ChatSelectionPrompt';
import { ArchivedChatsScreen } from '../../screens/chats/ArchivedChatsScreen/ArchivedChatsScreen';
import { BlockedMembersScreen } from '../../screens/chats/BlockedMembersScreen/BlockedMembersScreen';
import { ChatsScreen } from '../../screens/chats/ChatsScreen/ChatsScreen';
import { NewMessageScreen } from '../../screens/chats/NewMessageScreen/NewMessageScreen';
import { PrivacySettingsScreen } from '../../screens/chats/PrivacySettingsScreen/PrivacySettingsScreen';
import { NotificationSettingsScreen } from '../../screens/push/NotificationSettingsScreen/NotificationSettingsScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const chatRoutes = {
  Chats: {
    component: ChatsScreen,
    pane: 'list',
    emptyDetail: ChatSelectionPrompt,
    link: { path: 'chats', tab: 'ChatsTab' },
  },
  ArchivedChats: { component: ArchivedChatsScreen, pane: 'list', emptyDetail: ChatSelectionPrompt },
  NewMessage: { component: NewMessageScreen, pane: 'detail', isTabBarHidden: true },
  NotificationSettings: { component: NotificationSettingsScreen, pane: 'detail' },
  PrivacySettings: { component: PrivacySettingsScreen, pane: 'detail' },
  BlockedMembers: { component: BlockedMembersScreen, pane: 'detail' },
} satisfies Partial<RouteDefinitions>;
