import {
  eventSchema,
  toEventFields,
  type EventFields,
  type OrganizationEvent,
  type SeriesScope,
} from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { parseDocuments } from '../../../functions/src/core/documents';
import { buildEventFields } from '../../builders/event';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  type TestMember,
} from '../../support/admin';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes } from '../../support/devServer';
import { expectErrorCode } from '../../support/expectErrorCode';
import { storeRsvp } from '../../support/rsvps';
import { callAs } from '../groups/groupHelpers';

/** Five Saturdays from 10 June 2090. */
const RECURRENCE = { frequency: 'weekly', untilDate: '2090-07-08' } as const;

let admin: TestMember;
let members: TestMember[];
let groupId: string;

beforeEach(async () => {
  admin = await createTestMember();
  members = await Promise.all([createTestMember(), createTestMember(), createTestMember()]);
  groupId = (await createTestGroup({ admins: [admin], members })).id;
});

async function readEvents() {
  const { docs } = await adminFirestore.collection('events').where('groupId', '==', groupId).get();
  const events = parseDocuments(docs, eventSchema).filter(({ deletedAt }) => !deletedAt);
  return sortBy(events, ['startsAt']);
}

async function createSeries(overrides: Partial<EventFields> = {}, eventId: string = randomUUID()) {
  const fields = buildEventFields({ recurrence: RECURRENCE, ...overrides });
  await callAs(admin, 'saveEvent', { eventId, groupId, fields, scope: 'following' });
  return readEvents();
}

function editEvent(
  event: OrganizationEvent,
  changes: Partial<EventFields>,
  scope: SeriesScope,
  caller = admin,
) {
  const baseline = toEventFields(event);
  return callAs(caller, 'saveEvent', {
    eventId: event.id,
    fields: { ...baseline, ...changes },
    baseline,
    scope,
  });
}

/** The members answer the first, the second to fourth, and the fourth occurrence. */
async function createAnsweredSeries() {
  const events = await createSeries();
  const tokens = [];
  for (const [memberIndex, eventIndexes] of [[0], [1, 2, 3], [3]].entries()) {
    const member = members[memberIndex]!;
    for (const { id: eventId } of eventIndexes.map((index) => events[index]!))
      await storeRsvp(eventId, member.id);
    tokens.push(await registerTestDevice(member));
  }
  return { events, tokens };
}

test('a repeated creation stores one series and sends one notification', async () => {
  const token = await registerTestDevice(members[0]!);
  const [first] = await createSeries();
  const events = await createSeries({ description: 'Corrected' }, first!.id);
  expect(events.map(({ description }) => description)).toEqual(Array(5).fill('Corrected'));

  await editEvent(
    events[4]!,
    { recurrence: { ...RECURRENCE, untilDate: '2090-07-22' } },
    'following',
  );
  expect(await readEvents()).toHaveLength(7);
  expect(await readPushes(token)).toMatchObject([
    {
      title: 'New event: Annual meeting',
      body: expect.stringContaining('Sat 10 Jun 2090, 19:00 CEST and later dates'),
      target: { id: first!.id },
    },
  ]);
});

test('an edit of the following notifies each of their attendees once', async () => {
  const { events, tokens } = await createAnsweredSeries();
  await editEvent(events[4]!, { title: 'Final' }, 'single');
  await editEvent(events[1]!, { location: 'Garden' }, 'following');
  await editEvent(events[1]!, { location: 'Garden' }, 'following');

  expect(await readEvents()).toMatchObject([
    { location: 'Main hall' },
    ...Array(3).fill({ location: 'Garden' }),
    { location: 'Garden', title: 'Final' },
  ]);
  expect(await Promise.all(tokens.map(readPushes))).toMatchObject([
    [],
    [{ title: 'New location: Annual meeting', target: { id: events[1]!.id } }],
    [{ title: 'New location: Annual meeting', target: { id: events[3]!.id } }],
  ]);
});

test('cancelling the following keeps occurrences with RSVPs and deletes the others', async () => {
  const { events, tokens } = await createAnsweredSeries();
  const input = { eventId: events[1]!.id, scope: 'following' } as const;
  await expectErrorCode(callAs(members[0]!, 'cancelEvent', input), 'permission_denied');
  await expectErrorCode(
    editEvent(events[1]!, { recurrence: null }, 'following', members[0]),
    'permission_denied',
  );
  await callAs(admin, 'cancelEvent', input);
  await callAs(admin, 'cancelEvent', input);
  await expectErrorCode(
    editEvent(events[4]!, { title: 'From a stale form' }, 'following'),
    'not_found',
  );

  expect(await readEvents()).toMatchObject([
    { cancelledAt: null, series: { recurrence: { untilDate: '2090-06-10' } } },
    ...Array(3).fill({ cancelledAt: expect.any(Number), series: null }),
  ]);
  expect(await Promise.all(tokens.map(readPushes))).toMatchObject([
    [],
    [
      {
        title: 'Cancelled: Annual meeting',
        body: expect.stringMatching(/17 Jun.* and later dates/),
      },
    ],
    [{ title: 'Cancelled: Annual meeting', target: { id: events[3]!.id } }],
  ]);
});

test('a lower frequency cancels each dropped date by itself', async () => {
  const { events, tokens } = await createAnsweredSeries();
  await editEvent(
    events[0]!,
    { recurrence: { ...RECURRENCE, frequency: 'biweekly' } },
    'following',
  );
  expect((await readEvents()).map(({ cancelledAt }) => cancelledAt !== null)).toEqual([
    false,
    true,
    false,
    true,
    false,
  ]);
  const bodies = (await readPushes(tokens[1]!)).map(({ body }) => body);
  expect(bodies).toEqual(Array(2).fill(expect.not.stringContaining('later dates')));
});

test('the longest series is created, edited and cancelled', async () => {
  const events = await createSeries({ recurrence: { ...RECURRENCE, untilDate: '2092-06-10' } });
  expect(events).toHaveLength(105);
  await editEvent(events[0]!, { location: 'Garden' }, 'following');
  expect((await readEvents()).at(-1)).toMatchObject({ location: 'Garden' });
  await callAs(admin, 'cancelEvent', { eventId: events[0]!.id, scope: 'following' });
  expect(await readEvents()).toMatchObject([
    { id: events[0]!.id, cancelledAt: expect.any(Number) },
  ]);
});
