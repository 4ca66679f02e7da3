import { DAY_MS, eventSchema, HOUR_MS, type OrganizationEvent } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { PREFETCHED_EVENT_COUNT } from '../../../src/api/events.api';
import { feedApi } from '../../../src/api/feed.api';
import { adminFirestore, createTestMember } from '../../support/admin';
import { createTestEvent, deleteAllEvents } from '../../support/events';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const CACHE_LOCATION = { schema: eventSchema, tableKey: 'events', resultKey: 'upcoming' };

beforeEach(deleteAllEvents);
afterEach(() => jest.restoreAllMocks());

function createDailyEvents(count: number) {
  return Promise.all(
    range(1, count + 1).map((day) => createTestEvent({ startsAt: Date.now() + day * DAY_MS })),
  );
}

async function startDevice() {
  const { id: memberId } = await createTestMember();
  const { store, services, setOnline } = await startTestStore({ id: memberId });
  const offlineCache = store.dispatch((_dispatch, _getState, extra) => extra.offlineCache);
  return {
    setOnline,
    writeSpy: jest.spyOn(services.storage, 'setItem'),
    openFeed: () => store.dispatch(feedApi.endpoints.getPosts.initiate({ groupId: null })),
    writeCachedEvents: (events: OrganizationEvent[]) =>
      offlineCache.withView(memberId, CACHE_LOCATION, (view) => {
        view.storeDocuments(events);
        view.storeResult(events);
      }),
    waitForCachedEvents: (expectedEvents: { id: string }[]) =>
      waitUntil(async () => {
        const events = await offlineCache.withView(memberId, CACHE_LOCATION, (view) =>
          view.readResult(),
        );
        expect(events).toEqual(expectedEvents);
      }),
  };
}

test('a launch caches a bounded number of upcoming events, after the feed', async () => {
  const { openFeed, writeSpy, waitForCachedEvents } = await startDevice();
  const events = await createDailyEvents(PREFETCHED_EVENT_COUNT + 1);

  await openFeed();

  await waitForCachedEvents(events.slice(0, PREFETCHED_EVENT_COUNT));
  const writtenKeys = writeSpy.mock.calls.flatMap(([key]) => key.match(/posts$|events$/) ?? []);
  expect(writtenKeys[0]).toBe('posts');
});

test('a launch drops deleted events and keeps the later ones that the Events tab cached', async () => {
  const [deletedEvent, ...events] = await createDailyEvents(PREFETCHED_EVENT_COUNT + 3);
  await adminFirestore.doc(`events/${deletedEvent.id}`).delete();
  const { openFeed, writeCachedEvents, waitForCachedEvents } = await startDevice();
  await writeCachedEvents([deletedEvent, ...events]);

  await openFeed();

  await waitForCachedEvents(events);
});

test('an app that resumes hours after its launch caches the new events', async () => {
  const { openFeed, setOnline, waitForCachedEvents } = await startDevice();
  const getRealNowMs = Date.now;
  const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealNowMs() - 7 * HOUR_MS);
  await openFeed();
  await waitForCachedEvents([]);
  nowSpy.mockRestore();

  const events = await createDailyEvents(1);
  setOnline(true);

  await waitForCachedEvents(events);
});
