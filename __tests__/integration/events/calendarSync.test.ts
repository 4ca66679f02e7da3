import { DAY_MS, type OrganizationEvent } from '@clubroom/domain';
import { calendarApi } from '../../../src/api/calendar.api';
import { eventsApi } from '../../../src/api/events.api';
import { createTestCalendar } from '../../builders/calendarService';
import { createTestGroup, createTestMember, startUsageMeter } from '../../support/admin';
import { createTestEvent, deleteAllEvents } from '../../support/events';
import { storeRsvp } from '../../support/rsvps';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const { addToCalendar, getCalendarRecords, syncCalendar } = calendarApi.endpoints;

async function startDevice(calendar = createTestCalendar()) {
  const member = await createTestMember();
  const memberId = member.id;
  const { store, storage, stopStore, ...device } = await startTestStore(member, { calendar });
  return {
    ...device,
    calendar,
    memberId,
    addEvent: (event: OrganizationEvent) =>
      store.dispatch(addToCalendar.initiate({ memberId, event })).unwrap(),
    syncEntries: () => store.dispatch(syncCalendar.initiate({ memberId, events: [] })).unwrap(),
    getRecords: () => getCalendarRecords.select({ memberId })(store.getState()).data,
    getFollowedEvents: ({ endsAt }: OrganizationEvent) =>
      eventsApi.endpoints.listEventsByEnd.select({ endTimes: [endsAt] })(store.getState()).data,
    restartApp: (isOnline: boolean) => {
      stopStore();
      return startTestStore(member, { calendar, storage, isOnline });
    },
  };
}

const changeEvent = (event: OrganizationEvent, changes: Partial<OrganizationEvent>) =>
  createTestEvent({ ...event, updatedAt: Date.now(), revisedAt: Date.now(), ...changes });

test('adding twice at once, and again after local data was cleared, leaves one entry', async () => {
  const event = await createTestEvent();
  const { calendar, addEvent } = await startDevice();
  await Promise.all([addEvent(event), addEvent(event)]);
  await (await startDevice(calendar)).addEvent({ ...event, location: 'Garden' });
  expect(calendar.listEntries()).toMatchObject([{ location: 'Garden' }]);
});

test.each([true, false])(
  'a launch updates changed and removes cancelled events (online: %s)',
  async (isOnline) => {
    const { calendar, addEvent, restartApp } = await startDevice();
    const [movedEvent, cancelledEvent] = [await createTestEvent(), await createTestEvent()];
    await addEvent(movedEvent);
    await addEvent(cancelledEvent);
    const [originalEntry] = calendar.listEntries();
    const endsAt = movedEvent.endsAt + DAY_MS;
    await changeEvent(movedEvent, { endsAt });
    await changeEvent(cancelledEvent, { cancelledAt: Date.now() });

    (await restartApp(isOnline)).setOnline(true);
    await waitUntil(() => expect(calendar.listEntries()).toEqual([{ ...originalEntry, endsAt }]));
  },
);

test('a reconnection reads no tracked event, an RSVP rewrites no entry, and an edit applies at once', async () => {
  await deleteAllEvents();
  const event = await createTestEvent({ updatedAt: Date.now() - DAY_MS });
  const { calendar, memberId, setOnline, flushListeners, addEvent, getFollowedEvents } =
    await startDevice();
  const updateEntry = jest.spyOn(calendar, 'updateEntry');
  await addEvent(event);
  await waitUntil(() => getFollowedEvents(event)?.isStale === false);
  await flushListeners();
  setOnline(false);
  await waitUntil(() => getFollowedEvents(event)?.isStale);

  const readUsage = await startUsageMeter([memberId]);
  setOnline(true);
  await waitUntil(() => getFollowedEvents(event)?.isStale === false);
  expect(await readUsage(['events'])).toMatchObject({ readCount: 2, lookupCount: 1 });

  await storeRsvp(event.id, memberId);
  await waitUntil(() => getFollowedEvents(event)?.value?.[0]?.rsvpCounts.going === 1);
  await changeEvent(event, { location: 'Garden' });
  await waitUntil(() => expect(calendar.listEntries()).toMatchObject([{ location: 'Garden' }]));
  expect(updateEntry).toHaveBeenCalledTimes(1);
});

test('an entry that the member deleted returns only when they add it again', async () => {
  const event = await createTestEvent();
  const { calendar, addEvent, syncEntries } = await startDevice();
  const deleteEntry = () => calendar.removeEntry(calendar.listEntries()[0]!.id);
  await addEvent(event);
  await deleteEntry();
  await addEvent(event);
  expect(calendar.listEntries()).toHaveLength(1);

  await deleteEntry();
  await changeEvent(event, { location: 'Garden' });
  await syncEntries();
  expect(calendar.listEntries()).toEqual([]);
});

test('the entry of an event that the member can no longer see is removed, and no other', async () => {
  const { id: groupId } = await createTestGroup({
    visibility: 'hidden',
    admins: [await createTestMember()],
  });
  const { calendar, addEvent, syncEntries } = await startDevice();
  await addEvent(await createTestEvent({ groupId }));
  await addEvent(await createTestEvent({ title: 'Concert' }));
  await syncEntries();
  expect(calendar.listEntries()).toMatchObject([{ title: 'Concert' }]);
});

test('a revoked permission postpones the synchronization', async () => {
  const event = await createTestEvent();
  const { calendar, services, addEvent, syncEntries, getFollowedEvents } = await startDevice();
  await addEvent(event);
  await waitUntil(() => getFollowedEvents(event)?.isStale === false);
  const getStatus = jest.spyOn(services.permissions, 'getStatus').mockResolvedValue('denied');
  await changeEvent(event, { cancelledAt: Date.now() });
  await syncEntries();
  expect(calendar.listEntries()).toHaveLength(1);
  getStatus.mockRestore();
  await syncEntries();
  expect(calendar.listEntries()).toEqual([]);
});

test('an event that ended long ago stays in the calendar and is no longer read', async () => {
  const { calendar, addEvent, syncEntries, getRecords } = await startDevice();
  await addEvent(await createTestEvent({ startsAt: Date.now() - 40 * DAY_MS }));
  await syncEntries();
  await waitUntil(() => expect(getRecords()).toEqual({}));
  expect(calendar.listEntries()).toHaveLength(1);
});
