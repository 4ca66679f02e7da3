import { FeedScreen } from '../../screens/feed/FeedScreen/FeedScreen';
import { PostSelectionPrompt } from '../../screens/feed/FeedScreen/PostSelectionPrompt';
import type { RouteDefinitions } from '../RouteDefinition';

export const feedRoutes = {
  Feed: { component: FeedScreen, pane: 'list', emptyDetail: PostSelectionPrompt },
} satisfies Partial<RouteDefinitions>;
