import { DAY_MS, getCalendarSubscriptionUrl, HOUR_MS } from '@clubroom/domain';
import { intersection } from 'es-toolkit';
import ICAL from 'ical.js';
import { MAX_CALENDAR_FETCHES_PER_HOUR } from '../../../functions/src/events/serveCalendarSubscription';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  endpoints,
  type TestMember,
} from '../../support/admin';
import { createTestEvent } from '../../support/events';
import { callAs } from '../groups/groupHelpers';

let admin: TestMember;
let member: TestMember;

beforeAll(async () => {
  admin = await createTestMember({ isOrganizationAdmin: true });
});
beforeEach(async () => {
  member = await createTestMember();
});

async function createSubscriptionUrl() {
  await callAs(member, 'createCalendarSubscription', {});
  const snapshot = await adminFirestore.doc(`calendarSubscriptions/${member.id}`).get();
  return getCalendarSubscriptionUrl(endpoints.devServerUrl, snapshot.get('secret'));
}

async function fetchEventIds(url: string) {
  const response = await fetch(url);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(response.headers.get('cache-control')).toBe('no-store');
  const text = await response.text();
  expect(text).not.toContain('meet.example');
  return ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component).uid);
}

test('it holds the current events of the organization and of own groups that are not hidden', async () => {
  const groups = [];
  for (const visibility of ['public', 'request', 'hidden'] as const)
    groups.push(await createTestGroup({ visibility, admins: [admin], members: [member] }));
  groups.push(await createTestGroup({ visibility: 'public', admins: [admin] }));
  const events = await Promise.all([
    createTestEvent({ onlineUrl: 'https://meet.example' }),
    ...groups.map(({ id }) => createTestEvent({ groupId: id })),
    createTestEvent({ cancelledAt: Date.now() }),
    createTestEvent({ startsAt: Date.now() - 31 * DAY_MS }),
  ]);
  const eventIds = events.map(({ id }) => id);
  const url = await createSubscriptionUrl();
  expect(await createSubscriptionUrl()).toBe(url);
  expect(intersection(eventIds, await fetchEventIds(url))).toEqual(eventIds.slice(0, 3));

  await callAs(member, 'leaveGroup', { groupId: groups[0]!.id });
  await adminFirestore.doc(`groups/${groups[1]!.id}`).update({ visibility: 'hidden' });
  expect(intersection(eventIds, await fetchEventIds(url))).toEqual(eventIds.slice(0, 1));
});

test.each<[string, () => Promise<unknown>]>([
  [
    'a revocation and a new subscription',
    () => callAs(member, 'revokeCalendarSubscription', {}).then(createSubscriptionUrl),
  ],
  [
    'signing out everywhere',
    () => callAs(member, 'revokeOwnSessions', { shouldRemovePasskeys: false }),
  ],
  [
    'a suspension and a reinstatement',
    async () => {
      await callAs(admin, 'suspendMembers', { memberIds: [member.id] });
      await callAs(admin, 'reinstateMember', { memberId: member.id });
    },
  ],
  [
    'any other loss of access',
    () => adminFirestore.doc(`accounts/${member.id}`).update({ status: 'suspended' }),
  ],
])('the URL serves no event after %s', async (_name, endAccess) => {
  const event = await createTestEvent();
  const url = await createSubscriptionUrl();
  expect(await fetchEventIds(url)).toContain(event.id);
  await endAccess();
  expect(await fetchEventIds(url)).toEqual([]);
});

test('past its rate limit it sends an error, so that the calendar keeps its copy', async () => {
  const url = await createSubscriptionUrl();
  await adminFirestore
    .doc(`rateLimits/calendarFetches_${member.id}`)
    .set({ count: MAX_CALENDAR_FETCHES_PER_HOUR - 1, expiresAt: new Date(Date.now() + HOUR_MS) });
  expect((await fetch(url)).status).toBe(200);
  const { status, headers } = await fetch(url);
  expect([status, Number(headers.get('retry-after')) > 0]).toEqual([429, true]);
});
