import type { Group } from '../groups/group';

/** Each level includes those after it. */
export const NOTIFICATION_LEVELS = ['everything', 'posts', 'mentions', 'nothing'] as const;
/** In a group with more members, the chat notifies only of mentions by default. */
const LARGE_GROUP_THRESHOLD = 100;

export type NotificationLevel = (typeof NOTIFICATION_LEVELS)[number];

export function getNotificationLevel(
  levelsByGroupId: Partial<Record<string, NotificationLevel>>,
  { id, memberCount }: Pick<Group, 'id' | 'memberCount'>,
): NotificationLevel {
  return levelsByGroupId[id] ?? (memberCount > LARGE_GROUP_THRESHOLD ? 'posts' : 'everything');
}
