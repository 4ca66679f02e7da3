import {
  allocationSchema,
  collections,
  DEFAULT_RSVP_SETTINGS,
  toEpochMs,
  toEventFields,
  type OrganizationEvent,
} from '@clubroom/domain';
import { partition, range, sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { suspendMembers } from '../../../functions/src/admin/suspendMembers';
import { parseDocuments } from '../../../functions/src/core/documents';
import { queryByEvent } from '../../../functions/src/rsvps/queryByEvent';
import { updateAllocations } from '../../../functions/src/rsvps/updateAllocations';
import {
  adminFirestore,
  createTestGroup,
  createTestMembers,
  functionsContext,
} from '../../support/admin';
import { createTestClient } from '../../support/client';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes } from '../../support/devServer';
import { createTestEvent, readEvent } from '../../support/events';
import { storeRsvp } from '../../support/rsvps';
import { waitUntil } from '../../support/waitUntil';

const createLimitedEvent = (capacity: number, overrides?: Partial<OrganizationEvent>) =>
  createTestEvent({ rsvpSettings: { ...DEFAULT_RSVP_SETTINGS, capacity }, ...overrides });

async function readAllocations(eventId: string) {
  const { docs } = await queryByEvent(adminFirestore, collections.allocations, eventId).get();
  return sortBy(parseDocuments(docs, allocationSchema), ['queuedAt', 'memberId']);
}

function waitForSeatCounts(eventId: string, expectedCounts: Record<string, number>) {
  return waitUntil(async () => {
    const allocations = await readAllocations(eventId);
    expect(
      Object.fromEntries(allocations.map(({ memberId, seatCount }) => [memberId, seatCount])),
    ).toEqual(expectedCounts);
  });
}

function waitForPushTitles(token: string, expectedTitles: string[]) {
  return waitUntil(async () =>
    expect((await readPushes(token)).map(({ title }) => title).sort()).toEqual(expectedTitles),
  );
}

test('100 simultaneous RSVPs for 30 seats seat exactly 30 and waitlist the others in order', async () => {
  const { id: eventId, revisedAt } = await createLimitedEvent(30);
  // The emulator runs one trigger at a time, so direct calls supply the concurrent ones.
  const commitTimes = new Map(
    await Promise.all(
      range(100).map(async (index) => {
        const memberId = randomUUID();
        const committedAt = toEpochMs((await storeRsvp(eventId, memberId)).writeTime);
        if (index % 10 === 0)
          await updateAllocations(adminFirestore, eventId, { memberId, committedAt });
        return [memberId, committedAt] as [string, number];
      }),
    ),
  );
  // On a slow machine, 100 triggers take longer than the timeout of `waitUntil`.
  await waitForTriggers();
  await waitUntil(async () =>
    expect(await readEvent(eventId)).toMatchObject({
      revisedAt,
      rsvpCounts: { going: 100 },
      occupancy: { seatCount: 30, seatedMemberCount: 30, waitlistCount: 70 },
    }),
  );

  const [seated, waitlist] = partition(
    await readAllocations(eventId),
    ({ seatCount }) => seatCount > 0,
  );
  expect(seated).toHaveLength(30);
  expect(waitlist.map(({ waitlistPosition }) => waitlistPosition)).toEqual(range(1, 71));
  expect(Math.max(...seated.map(({ queuedAt }) => queuedAt))).toBeLessThanOrEqual(
    Math.min(...waitlist.map(({ memberId }) => commitTimes.get(memberId)!)),
  );

  await Promise.all(
    seated.slice(0, 3).map(({ memberId }) => storeRsvp(eventId, memberId, { status: 'no' })),
  );
  await waitForSeatCounts(
    eventId,
    Object.fromEntries(
      [...seated.slice(3), ...waitlist].map(({ memberId }, index) => [
        memberId,
        index < 30 ? 1 : 0,
      ]),
    ),
  );
}, 240_000);

test('a changed capacity reallocates among active members, and notifies whoever loses or gains a seat', async () => {
  const [admin, member, suspended] = await createTestMembers([
    { isOrganizationAdmin: true },
    {},
    {},
  ]);
  const [client, token] = await Promise.all([createTestClient(admin), registerTestDevice(member)]);
  const event = await createTestEvent({ startsAt: Date.parse('2090-06-10T17:00Z') });
  const eventId = event.id;
  const saveCapacity = (capacity: number | null) =>
    client.call('saveEvent', {
      eventId,
      fields: { ...toEventFields(event), rsvpSettings: { ...event.rsvpSettings, capacity } },
    });
  await storeRsvp(eventId, suspended.id);
  await suspendMembers(functionsContext, admin.id, [suspended.id]);
  await storeRsvp(eventId, member.id, { guestCount: 1 });
  // An RSVP of version 1.0.0 has no time, and precedes every other.
  await adminFirestore
    .doc(collections.rsvps.getDocumentPath(eventId, admin.id))
    .set({ eventId, memberId: admin.id, status: 'going' });

  await saveCapacity(2);
  await waitForSeatCounts(eventId, { [admin.id]: 1, [member.id]: 0 });
  await waitForPushTitles(token, ['On the waiting list: Annual meeting']);

  await saveCapacity(null);
  await waitForSeatCounts(eventId, {});
  await waitForPushTitles(token, [
    'A place came free for you: Annual meeting',
    'On the waiting list: Annual meeting',
  ]);
  expect((await readEvent(eventId)).occupancy).toBeNull();
});

test('leaving the group and a suspension each pass the seat on', async () => {
  const [admin, ...members] = await createTestMembers([{ isOrganizationAdmin: true }, {}, {}]);
  const [departing, suspended] = members;
  const { id: groupId } = await createTestGroup({ admins: [admin], members });
  const { id: eventId } = await createLimitedEvent(1, { groupId });
  for (const [index, { id }] of [departing, suspended, admin].entries()) {
    await storeRsvp(eventId, id);
    await waitUntil(async () => (await readAllocations(eventId)).length > index);
  }

  await (await createTestClient(departing)).call('leaveGroup', { groupId });
  await waitForSeatCounts(eventId, { [suspended.id]: 1, [admin.id]: 0 });

  await suspendMembers(functionsContext, admin.id, [suspended.id]);
  await waitForSeatCounts(eventId, { [admin.id]: 1 });
});
