import { DAY_MS, DEFAULT_RSVP_SETTINGS, toIsoDate, toIsoMonth } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { withdrawRsvps } from '../../../functions/src/rsvps/withdrawRsvps';
import { eventsApi, NEXT_EVENT_COUNT } from '../../../src/api/events.api';
import { rsvpsApi } from '../../../src/api/rsvps.api';
import { subscribeToLiveQuery } from '../../../src/store/liveQueries';
import { buildEventFields } from '../../builders/event';
import { callAs } from '../../functions/groups/groupHelpers';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  startUsageMeter,
} from '../../support/admin';
import { createTestEvent, deleteAllEvents, readEvent } from '../../support/events';
import { storeRsvp } from '../../support/rsvps';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const { getMonthEvents, getNextEvents, getUpcomingEvents, listPastEvents } = eventsApi.endpoints;
const { listOwnAllocations, listOwnRsvps } = rsvpsApi.endpoints;
/** The minimum of one read, and the rules' look-up of the account. */
const LISTENER_READ_COUNT = 2;

beforeEach(deleteAllEvents);

async function startDevice(...parameters: Parameters<typeof startTestStore>) {
  const device = await startTestStore(...parameters);
  const { store, storage } = device;
  function openList(endpoint, argument?) {
    store.dispatch(subscribeToLiveQuery(endpoint, argument));
    return (expectedItems: object[], isStale = false) =>
      waitUntil(() =>
        expect(endpoint.select(argument)(store.getState()).data).toMatchObject({
          value: expectedItems,
          isStale,
        }),
      );
  }
  const waitForStoredText = (tableKey: string, pattern: RegExp) =>
    waitUntil(() =>
      [...storage.entries].some(([key, json]) => key.endsWith(tableKey) && pattern.test(json)),
    );
  return { ...device, openList, waitForStoredText };
}

const createOldEvent = (dayOffset: number) =>
  createTestEvent({
    startsAt: Date.now() + dayOffset * DAY_MS,
    updatedAt: Date.now() - DAY_MS - dayOffset,
  });

test('a launch stores the next events, which the upcoming list shows offline and never rereads', async () => {
  const member = await createTestMember();
  const events = await Promise.all(range(1, NEXT_EVENT_COUNT + 5).map(createOldEvent));
  // A first page in the newer direction reads one item more than it shows.
  const storedCount = NEXT_EVENT_COUNT + 1;
  const { storage, stopStore, flushListeners, waitForStoredText } = await startDevice(member);
  await waitForStoredText('events', /"ranges":\{"/);
  stopStore();
  await flushListeners();

  const { openList, setOnline } = await startDevice(member, { storage, isOnline: false });
  const readUsage = await startUsageMeter([member.id]);
  const waitForUpcoming = openList(getUpcomingEvents);
  await waitForUpcoming(events.slice(0, storedCount), true);
  setOnline(true);
  await waitForUpcoming(events);

  const pageReadCount = events.length - storedCount + 1;
  expect((await readUsage(['events'])).readCount).toBe(LISTENER_READ_COUNT + pageReadCount);
});

test('a postponed event moves between the lists', async () => {
  const event = await createOldEvent(-40);
  const { id } = event;
  const { openList } = await startDevice(await createTestMember());
  const waitForNext = openList(getNextEvents);
  const waitForPast = openList(listPastEvents, { maxCount: 10 });
  const waitForMonth = openList(getMonthEvents, { month: toIsoMonth(toIsoDate(event.startsAt)) });
  await Promise.all([waitForNext([]), waitForPast([{ id }]), waitForMonth([{ id }])]);

  await createTestEvent({ id });

  await Promise.all([waitForNext([{ id }]), waitForPast([]), waitForMonth([])]);
});

test('the dates that a series drops leave a device that was offline', async () => {
  const admin = await createTestMember();
  const { id: groupId } = await createTestGroup({ admins: [admin] });
  const eventId = randomUUID();
  const fields = buildEventFields({ recurrence: { frequency: 'weekly', untilDate: '2090-06-24' } });
  await callAs(admin, 'saveEvent', { eventId, groupId, fields, scope: 'following' });
  const { openList, setOnline } = await startDevice(admin);
  const waitForGroupEvents = openList(getUpcomingEvents, { groupId });
  await waitForGroupEvents([{ id: eventId }, {}, {}]);

  setOnline(false);
  await callAs(admin, 'cancelEvent', { eventId, scope: 'following' });
  setOnline(true);

  await waitForGroupEvents([{ id: eventId, cancelledAt: expect.any(Number) }]);
  await openList(listPastEvents, { maxCount: 10 })([]);
});

test('a card reads the own RSVPs only after its event has changed', async () => {
  const member = await createTestMember();
  const { id: eventId, updatedAt } = await createOldEvent(1);
  const { storage, ...firstLaunch } = await startDevice(member);
  await firstLaunch.openList(listOwnRsvps, { eventUpdatedAt: updatedAt })([]);
  await firstLaunch.waitForStoredText('rsvps', /changedAt/);
  firstLaunch.stopStore();
  await firstLaunch.flushListeners();

  const readUsage = await startUsageMeter([member.id]);
  const { openList } = await startDevice(member, { storage });
  for (const eventUpdatedAt of [updatedAt, updatedAt - DAY_MS])
    await openList(listOwnRsvps, { eventUpdatedAt })([]);
  await storeRsvp(eventId, member.id);
  await openList(getNextEvents)([{ rsvpCounts: { going: 1 } }]);
  expect((await readUsage(['rsvps'])).readCount).toBe(0);

  const eventUpdatedAt = (await readEvent(eventId)).updatedAt;
  await openList(listOwnRsvps, { eventUpdatedAt })([{ eventId, status: 'going' }]);
});

test('a withdrawn RSVP and its allocation leave the device', async () => {
  const member = await createTestMember();
  const { id: groupId } = await createTestGroup({ admins: [member] });
  const rsvpSettings = { ...DEFAULT_RSVP_SETTINGS, capacity: 1 };
  const { id: eventId } = await createTestEvent({ groupId, rsvpSettings });
  const { openList } = await startDevice(member);
  const [waitForRsvps, waitForAllocations] = [openList(listOwnRsvps), openList(listOwnAllocations)];
  await storeRsvp(eventId, member.id);
  await Promise.all([waitForRsvps([{ eventId }]), waitForAllocations([{ seatCount: 1 }])]);

  await adminFirestore.doc(`accounts/${member.id}`).update({ groupIds: [], adminGroupIds: [] });
  await withdrawRsvps(adminFirestore, [member.id]);

  await Promise.all([waitForRsvps([]), waitForAllocations([])]);
});
