import {
  getNotificationLevel,
  NOTIFICATION_LEVELS,
  type MemberSettings,
  type NotificationLevel,
} from '@clubroom/domain';
import type { Delivery } from '../notifications/deliverNotification';

/** Returns the most restrictive level that still receives the notification. */
function getMinimumLevel({ content, recipients }: Delivery): NotificationLevel {
  switch (content.kind) {
    case 'groupMessages':
      return 'everything';
    case 'mentions':
      return 'mentions';
    // No level hides a change to the member's own standing, or to an event that they attend.
    case 'groupActivity':
      return 'nothing';
    case 'events':
      return recipients.memberIds === null ? 'posts' : 'nothing';
    default:
      return 'posts';
  }
}

/** Returns false if the member's level for the group of `delivery` excludes it. */
export function isAllowedByLevel(
  delivery: Delivery,
  levelsByGroupId: MemberSettings['groupNotificationLevels'],
): boolean {
  const { group } = delivery.content;
  return (
    group === null ||
    NOTIFICATION_LEVELS.indexOf(getNotificationLevel(levelsByGroupId, group)) <=
      NOTIFICATION_LEVELS.indexOf(getMinimumLevel(delivery))
  );
}
