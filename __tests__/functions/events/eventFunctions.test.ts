import { collections, RSVP_STATUSES, type ErrorCode, type EventFields } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { buildEventFields } from '../../builders/event';
import { adminFirestore, createTestMember, type TestMember } from '../../support/admin';
import { createTestClient, type TestClient } from '../../support/client';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes } from '../../support/devServer';
import { createTestEvent, readEvent } from '../../support/events';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';

let admin: TestMember;
let client: TestClient;

beforeAll(async () => {
  admin = await createTestMember({ isOrganizationAdmin: true });
  client = await createTestClient(admin);
});

const saveEvent = (eventId: string, overrides?: Partial<EventFields>) =>
  client.call('saveEvent', { eventId, fields: buildEventFields(overrides) });
const readPushTitles = async (token: string) => (await readPushes(token)).map(({ title }) => title);

async function writeRsvp(eventId: string, memberId: string, status: string) {
  const reference = adminFirestore.doc(collections.rsvps.getDocumentPath(eventId, memberId));
  await reference.set({ eventId, memberId, status });
  return reference;
}

test('a repeated save stores one event and notifies once', async () => {
  const token = await registerTestDevice(await createTestMember());
  const eventId = randomUUID();
  await saveEvent(eventId);
  await saveEvent(eventId);

  expect(await readEvent(eventId)).toMatchObject({
    startsAt: Date.parse('2090-06-10T17:00Z'),
    endsAt: Date.parse('2090-06-10T19:00Z'),
    timezone: 'Europe/Berlin',
    createdBy: admin.id,
    cancelledAt: null,
    rsvpCounts: { going: 0, maybe: 0, no: 0 },
  });
  expect(await readPushes(token)).toMatchObject([
    {
      title: 'New event: Annual meeting',
      body: 'Sat 10 Jun 2090, 19:00 CEST · Main hall',
      target: { type: 'event', id: eventId },
    },
  ]);
});

test.each(['date', 'end'])(
  'a past event notifies everyone once, when its %s is corrected',
  async (correctedField) => {
    const token = await registerTestDevice(await createTestMember());
    const start = { date: '2020-01-01', time: '10:00' };
    const eventId = randomUUID();
    await saveEvent(eventId, { start, end: start });
    expect(await readPushes(token)).toEqual([]);

    const fields = correctedField === 'end' ? { start } : {};
    await saveEvent(eventId, fields);
    await saveEvent(eventId, { ...fields, location: 'Garden' });
    expect(await readPushTitles(token)).toEqual(['New event: Annual meeting']);
  },
);

test('a new end, a new location and a cancellation notify only those going or maybe', async () => {
  const eventId = randomUUID();
  await saveEvent(eventId);
  const tokens = [];
  for (const status of [...RSVP_STATUSES, null]) {
    const member = await createTestMember();
    if (status) await writeRsvp(eventId, member.id, status);
    tokens.push(await registerTestDevice(member));
  }

  const title = 'Meeting';
  await saveEvent(eventId, { title, description: 'Reworded' });
  await saveEvent(eventId, { title, location: 'Garden' });
  await saveEvent(eventId, {
    title,
    location: 'Garden',
    end: { date: '2090-06-10', time: '22:00' },
  });
  expect((await readPushes(tokens[0]!)).at(-1)?.body).toBe(
    'Now ends Sat 10 Jun 2090, 22:00 CEST · Garden',
  );
  await client.call('cancelEvent', { eventId });
  await client.call('cancelEvent', { eventId });

  const expectedTitles = ['New location: Meeting', 'New end time: Meeting', 'Cancelled: Meeting'];
  expect(await Promise.all(tokens.map(readPushTitles))).toEqual([
    expectedTitles,
    expectedTitles,
    [],
    [],
  ]);
  await waitUntil(async () =>
    expect(await readEvent(eventId)).toMatchObject({
      cancelledAt: expect.any(Number),
      rsvpCounts: { going: 1, maybe: 1, no: 1 },
    }),
  );
  await expectErrorCode(saveEvent(eventId), 'event_cancelled');
});

test.each<[ErrorCode, Partial<EventFields>]>([
  ['end_before_start', { end: { date: '2090-06-09', time: '21:00' } }],
  ['skipped_local_time', { start: { date: '2027-03-28', time: '02:30' } }],
  ['invalid_input', { timezone: 'Europe/Atlantis' }],
  ['too_short', { title: ' a ' }],
  ['too_long', { title: 'a'.repeat(101) }],
  ['too_long', { description: '😀'.repeat(2001) }],
])('saveEvent rejects with %s', async (code, overrides) => {
  await expectErrorCode(saveEvent(randomUUID(), overrides), code);
});

test('the link of a cancelled event can be made members only', async () => {
  const { id: eventId } = await createTestEvent({ cancelledAt: 0, isPublicPreviewEnabled: true });
  await client.call('setEventPublicPreview', { eventId, isPublicPreviewEnabled: false });
  expect(await readEvent(eventId)).toMatchObject({ isPublicPreviewEnabled: false });
});

test('cancelEvent rejects an unknown event', async () => {
  await expectErrorCode(client.call('cancelEvent', { eventId: randomUUID() }), 'not_found');
});

test('the counts follow concurrent, changed and deleted RSVPs and keep revisedAt', async () => {
  const { id: eventId, revisedAt } = await createTestEvent();
  const references = await Promise.all(
    Array.from({ length: 8 }, () => writeRsvp(eventId, randomUUID(), 'going')),
  );
  await Promise.all([references[0]?.update({ status: 'maybe' }), references[1]?.delete()]);
  await waitUntil(async () =>
    expect(await readEvent(eventId)).toMatchObject({
      revisedAt,
      rsvpCounts: { going: 6, maybe: 1, no: 0 },
    }),
  );
});
