import { MessageSelectionPrompt } from '../../screens/search/ChatSearchScreen/MessageSelectionPrompt';
import { ChatSearchScreen } from '../../screens/search/ChatSearchScreen/ChatSearchScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const searchRoutes = {
  ChatSearch: { component: ChatSearchScreen, pane: 'list', emptyDetail: MessageSelectionPrompt },
} satisfies Partial<RouteDefinitions>;
