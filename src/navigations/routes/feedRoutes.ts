import { FeedScreen } from '../../screens/feed/FeedScreen/FeedScreen';
import { PostSelectionPrompt } from '../../screens/feed/FeedScreen/PostSelectionPrompt';
import { PostComposerScreen } from '../../screens/feed/PostComposerScreen/PostComposerScreen';
import { PostDetailScreen } from '../../screens/feed/PostDetailScreen/PostDetailScreen';
import type { RouteDefinitions } from '../RouteDefinition';

export const feedRoutes = {
  Feed: { component: FeedScreen, pane: 'list', emptyDetail: PostSelectionPrompt },
  PostDetail: {
    component: PostDetailScreen,
    pane: 'detail',
    isTabBarHidden: true,
    link: { path: 'posts/:postId', tab: 'FeedTab' },
  },
  PostComposer: { component: PostComposerScreen, pane: 'detail', isTabBarHidden: true },
} satisfies Partial<RouteDefinitions>;
