import { DEFAULT_RSVP_SETTINGS, MAX_IN_FILTER_SIZE } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { rsvpsApi } from '../../../src/api/rsvps.api';
import { createTestGroup, createTestMembers, measureUsage } from '../../support/admin';
import { createTestEvent, readEvent } from '../../support/events';
import { storeRsvp } from '../../support/rsvps';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

/** One document, and the rules' look-ups of the account and the event. */
const SEARCH_READ_COUNT = 3;

test.each([null, 5])('a search reads only its matches, at capacity %s', async (capacity) => {
  const [organizer, member] = await createTestMembers([{}, {}]);
  const { id: groupId } = await createTestGroup({ admins: [organizer!], members: [member!] });
  const rsvpSettings = { ...DEFAULT_RSVP_SETTINGS, capacity };
  const { id: eventId } = await createTestEvent({ groupId, rsvpSettings });
  await Promise.all([storeRsvp(eventId, organizer!.id), storeRsvp(eventId, member!.id)]);
  await waitUntil(async () => {
    const { occupancy, rsvpCounts } = await readEvent(eventId);
    return (capacity === null ? rsvpCounts.going : occupancy?.seatedMemberCount) === 2;
  });

  for (const viewer of [member!, organizer!]) {
    const { store } = await startTestStore(viewer);
    const search = rsvpsApi.endpoints.searchAttendees.initiate({
      eventId,
      hasCapacity: capacity !== null,
      isOrganizer: viewer === organizer,
      candidateIds: [...range(1, MAX_IN_FILTER_SIZE).map(() => randomUUID()), member!.id],
      minCount: 1,
      revision: '',
    });
    const { rows } = await measureUsage([viewer.id], async () =>
      expect(await store.dispatch(search).unwrap()).toMatchObject({
        items: [{ memberId: member!.id }],
        hasMore: false,
      }),
    );
    const collectionId = capacity === null ? 'rsvps' : 'allocations';
    expect(rows.filter((row) => row.collectionId === collectionId)).toMatchObject([
      { readCount: SEARCH_READ_COUNT },
    ]);
  }
});
