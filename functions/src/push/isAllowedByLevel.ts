import {
  getNotificationLevel,
  NOTIFICATION_LEVELS,
  type MemberSettings,
  type NotificationLevel,
} from '@clubroom/domain';
import type { Delivery } from '../notifications/deliverNotification';

/** Returns the most restrictive level that still receives the notification. */
function getMinimumLevel({ content, recipients }: Delivery): NotificationLevel {
  if (content.ignoresLevel) return 'nothing';
  switch (content.kind) {
    case 'groupMessages':
      return 'everything';
    case 'mentions':
    case 'groupActivity':
      return 'mentions';
    // An RSVP subscribes to the changes of its event, whatever the level.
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
