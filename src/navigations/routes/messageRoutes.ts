import { ConversationScreen } from '../../screens/chats/ConversationScreen/ConversationScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const messageRoutes = {
  Conversation: {
    component: ConversationScreen,
    pane: 'detail',
    isTabBarHidden: true,
    link: { path: 'chats/:channelId/:messageId?', tab: 'ChatsTab' },
  },
} satisfies Partial<RouteDefinitions>;
