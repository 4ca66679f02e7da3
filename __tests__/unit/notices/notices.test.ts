import {
  DAY_MS,
  getNoticeRecipient,
  isConfirmationRequested,
  type MailStatus,
} from '@clubroom/domain';
import { buildPost } from '../../builders/post';
import { buildRosterEntry } from '../../builders/rosterEntry';

const nowMs = Date.UTC(2027, 0, 8);
const confirmation = { source: 'app', confirmedAt: nowMs } as const;

function buildDeliveries(statuses: (MailStatus | null)[], ageMs = 2 * DAY_MS) {
  return statuses.map((status) => status && { status, updatedAt: nowMs - ageMs });
}

test.each<[(MailStatus | null)[], object]>([
  [['sent'], { status: 'sent', isRemindable: true }],
  [['pending'], { status: 'pending', isRemindable: false }],
  [['refused'], { status: 'unreached', isRefused: true, isRemindable: true }],
  [['skipped'], { status: 'unreached', isRefused: false }],
  [[null], { status: 'addedLater', isRemindable: true }],
  [['refused', 'pending'], { status: 'pending', isRefused: false }],
  [['refused', 'sent'], { status: 'sent', isRefused: false }],
  [['sent', 'refused'], { status: 'sent', isRefused: false }],
  [['sent', 'pending'], { status: 'sent', isRemindable: false }],
])('the deliveries %j give %j', (statuses, expected) => {
  const deliveries = buildDeliveries(statuses);
  expect(getNoticeRecipient(buildRosterEntry(), deliveries, null, nowMs)).toMatchObject(expected);
  expect(getNoticeRecipient(buildRosterEntry(), deliveries, confirmation, nowMs)).toMatchObject({
    status: 'confirmed',
    isRemindable: false,
  });
});

test.each<[MailStatus[], number, boolean]>([
  [['sent'], 0, true],
  [['sent', 'sent'], DAY_MS - 1, false],
  [['sent', 'sent'], DAY_MS, true],
  [['refused', 'refused'], 0, true],
])('after the deliveries %j of %d ms ago, isRemindable is %s', (statuses, ageMs, expected) => {
  const recipient = getNoticeRecipient(
    buildRosterEntry(),
    buildDeliveries(statuses, ageMs),
    null,
    nowMs,
  );
  expect(recipient?.isRemindable).toBe(expected);
});

test.each([{ isSuspended: true }, { endReason: 'left' }] as const)(
  'a person with %j is listed only if a mail to them was sent or refused',
  (overrides) => {
    const entry = { ...buildRosterEntry(), ...overrides };
    expect(getNoticeRecipient(entry, buildDeliveries(['skipped']), null, nowMs)).toBeNull();
    expect(getNoticeRecipient(entry, buildDeliveries(['refused']), null, nowMs)).toMatchObject({
      status: 'unreached',
      isRemindable: false,
    });
    expect(getNoticeRecipient(entry, buildDeliveries(['sent']), null, nowMs)).toMatchObject({
      status: 'sent',
      isRemindable: false,
    });
  },
);

test.each([
  ['a notice', {}, 0, true],
  ['an old notice', { createdAt: nowMs - 300 * DAY_MS }, 0, true],
  ['a notice from a week before joining', { createdAt: nowMs - 7 * DAY_MS }, nowMs, true],
  ['a notice before a future start of the membership', {}, nowMs + 90 * DAY_MS, true],
  ['a notice from long before joining', { createdAt: nowMs - 31 * DAY_MS }, nowMs, false],
  ['a notice whose record has expired', { createdAt: nowMs - 366 * DAY_MS }, 0, false],
  ['a deleted notice', { deletedAt: nowMs }, 0, false],
  ['the member’s own notice', { authorId: 'ada' }, 0, false],
  ['ordinary news', { isOfficialNotice: undefined }, 0, false],
])('isConfirmationRequested for %s', (_name, overrides, joinedAt, expected) => {
  const post = buildPost({ groupId: null, isOfficialNotice: true, createdAt: nowMs, ...overrides });
  expect(isConfirmationRequested(post, { id: 'ada', joinedAt }, nowMs)).toBe(expected);
});
