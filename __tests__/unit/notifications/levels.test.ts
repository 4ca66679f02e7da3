import {
  getNotificationLevel,
  NOTIFICATION_LEVELS,
  type NotificationKind,
  type NotificationLevel,
} from '@clubroom/domain';
import { notificationCatalog } from '../../../functions/src/notifications/catalog';
import type { Delivery } from '../../../functions/src/notifications/deliverNotification';
import { isAllowedByLevel } from '../../../functions/src/push/isAllowedByLevel';

test.each<[NotificationKind, string[] | null, NotificationLevel[]]>([
  ['groupMessages', null, ['everything']],
  ['posts', null, ['everything', 'posts']],
  ['comments', ['member'], ['everything', 'posts']],
  ['events', null, ['everything', 'posts']],
  ['mentions', ['member'], ['everything', 'posts', 'mentions']],
  ['events', ['member'], [...NOTIFICATION_LEVELS]],
  ['groupActivity', ['member'], ['everything', 'posts', 'mentions']],
  ['groupActivity', null, ['everything', 'posts', 'mentions']],
])('kind=%s with memberIds=%j is pushed at the levels %j', (kind, memberIds, expectedLevels) => {
  const delivery = {
    content: { kind, group: { id: 'group', memberCount: 101 } },
    recipients: { memberIds },
  } as Delivery;
  expect(NOTIFICATION_LEVELS.filter((group) => isAllowedByLevel(delivery, { group }))).toEqual(
    expectedLevels,
  );
});

test('groupWidened is pushed at the level nothing', () => {
  const delivery = {
    content: { ...notificationCatalog.groupWidened, group: { id: 'group', memberCount: 2 } },
  } as unknown as Delivery;
  expect(isAllowedByLevel(delivery, { group: 'nothing' })).toBe(true);
});

test.each([
  [100, 'everything'],
  [101, 'posts'],
])('the default level for memberCount=%i is %s', (memberCount, expectedLevel) => {
  expect(getNotificationLevel({ other: 'nothing' }, { id: 'group', memberCount })).toBe(
    expectedLevel,
  );
});
