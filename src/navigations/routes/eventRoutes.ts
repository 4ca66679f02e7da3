import { CreateEventScreen } from '../../screens/events/CreateEventScreen/CreateEventScreen';
import { EditEventScreen } from '../../screens/events/EditEventScreen/EditEventScreen';
import { EventAnswersScreen } from '../../screens/events/EventAnswersScreen/EventAnswersScreen';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen/EventDetailScreen';
import { EventsScreen } from '../../screens/events/EventsScreen/EventsScreen';
import { EventSelectionPrompt } from '../../screens/events/EventsScreen/EventSelectionPrompt';
import type { RouteDefinitions } from '../RouteDefinition';

export const eventRoutes = {
  Events: { component: EventsScreen, pane: 'list', emptyDetail: EventSelectionPrompt },
  EventDetail: {
    component: EventDetailScreen,
    pane: 'detail',
    link: { path: 'events/:eventId', tab: 'EventsTab' },
  },
  EventAnswers: { component: EventAnswersScreen, pane: 'detail' },
  CreateEvent: { component: CreateEventScreen, pane: 'detail', isTabBarHidden: true },
  EditEvent: { component: EditEventScreen, pane: 'detail', isTabBarHidden: true },
} satisfies Partial<RouteDefinitions>;
