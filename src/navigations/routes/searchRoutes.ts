import { ChatSearchEmptyDetail } from '../../screens/search/ChatSearchScreen/ChatSearchEmptyDetail';
import { ChatSearchScreen } from '../../screens/search/ChatSearchScreen/ChatSearchScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const searchRoutes = {
  ChatSearch: { component: ChatSearchScreen, pane: 'list', emptyDetail: ChatSearchEmptyDetail },
} satisfies Partial<RouteDefinitions>;
