import type { PushTarget } from '@clubroom/domain';
import type { RouteName, StackParamList, TabName } from '../types/navigation';

type TargetRoute = {
  [TName in RouteName]: [tab: TabName, name: TName, params?: StackParamList[TName]];
}[RouteName];

const TARGET_ROUTES: Record<PushTarget['type'], (id: string) => TargetRoute> = {
  channel: (channelId) => ['ChatsTab', 'Conversation', { channelId }],
  group: (groupId) => ['GroupsTab', 'Group', { groupId }],
  groups: () => ['GroupsTab', 'Groups', { tab: 'discover' }],
  groupRequests: (groupId) => ['GroupsTab', 'GroupSettings', { groupId, tab: 'requests' }],
  groupReports: (groupId) => ['GroupsTab', 'GroupReports', { groupId }],
  post: (postId) => ['FeedTab', 'PostDetail', { postId }],
  event: (eventId) => ['EventsTab', 'EventDetail', { eventId }],
  eventComments: (eventId) => ['EventsTab', 'EventComments', { eventId }],
  reports: () => ['ProfileTab', 'Reports'],
  deletionRequests: () => ['ProfileTab', 'DeletionRequests'],
  scheduledNews: () => ['FeedTab', 'ScheduledNews'],
};

/** Returns the screen that a push or an inbox entry opens. */
export function getTargetRoute({ type, id }: PushTarget): TargetRoute {
  return TARGET_ROUTES[type](id);
}
