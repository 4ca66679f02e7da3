import {
  collections,
  DEFAULT_RSVP_SETTINGS,
  MAX_WRITES_PER_WINDOW,
  WRITE_WINDOW_MS,
} from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { getWriteCounterPath } from '../../../functions/src/content/writeRateLimit';
import { sendEventReminders } from '../../../functions/src/rsvps/sendEventReminders';
import {
  adminFirestore,
  createTestGroup,
  createTestMembers,
  functionsContext,
  type TestMember,
} from '../../support/admin';
import { createTestClient, type TestClient } from '../../support/client';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes } from '../../support/devServer';
import { createTestEvent, readEvent } from '../../support/events';
import { expectErrorCode } from '../../support/expectErrorCode';
import { storeRsvp } from '../../support/rsvps';
import { waitUntil } from '../../support/waitUntil';

const NAMES = ['Seated', 'Waitlisted', 'Undecided', '=Declined', 'Unanswered', 'Non-member'];

let members: TestMember[];
let tokens: string[];
let organizer: TestClient;
let eventId: string;

beforeAll(async () => {
  const [admin] = await createTestMembers([{}]);
  members = await createTestMembers(NAMES.map((displayName) => ({ displayName })));
  const group = await createTestGroup({
    visibility: 'public',
    admins: [admin],
    members: members.slice(0, -1),
  });
  organizer = await createTestClient(admin);
  ({ id: eventId } = await createTestEvent({
    groupId: group.id,
    // 23:30 in Berlin.
    startsAt: Date.parse('2077-06-10T21:30Z'),
    rsvpSettings: { ...DEFAULT_RSVP_SETTINGS, capacity: 2, deadlineHours: 7 * 24 },
  }));
  await storeRsvp(eventId, members[0].id, { guestCount: 1 });
  await storeRsvp(eventId, members[1].id, { guestCount: 2 });
  await storeRsvp(eventId, members[2].id, { status: 'maybe' });
  await storeRsvp(eventId, members[3].id, { status: 'no' });
  tokens = await Promise.all(members.map((member) => registerTestDevice(member)));
  await waitUntil(async () =>
    expect((await readEvent(eventId)).occupancy).toMatchObject({ seatCount: 2, waitlistCount: 1 }),
  );
});

/** Lists a member's name once for each of their pushes whose title starts with `prefix`. */
async function listRecipientNames(prefix: string) {
  await waitForTriggers();
  const pushLists = await Promise.all(tokens.map((token) => readPushes(token)));
  return pushLists.flatMap((pushes, index) =>
    pushes.filter(({ title }) => title.startsWith(prefix)).map(() => NAMES[index]),
  );
}

test.each([
  ['Please answer', '2077-06-02', 'Unanswered'],
  ['Reminder', '2077-06-09', 'Seated'],
])('"%s" is sent once, at 19:00 on %s, to the %s member', async (prefix, date, expectedName) => {
  const runJob = (time: string) =>
    sendEventReminders(functionsContext, Date.parse(`${date}T${time}+02:00`));
  await runJob('18:59');
  expect(await listRecipientNames(prefix)).toEqual([]);
  await runJob('19:00');
  await runJob('20:00');
  await waitUntil(async () => expect(await listRecipientNames(prefix)).toEqual([expectedName]));
});

test('a repeated message reaches each attendee once, and its deletion removes the inbox entries', async () => {
  const input = { eventId, idempotencyKey: randomUUID(), text: 'Bring a torch' };
  await organizer.call('sendEventMessage', input);
  await organizer.call('sendEventMessage', input);
  await waitUntil(async () =>
    expect(await listRecipientNames('Message about')).toEqual([
      'Seated',
      'Waitlisted',
      'Undecided',
    ]),
  );

  const [message] = (
    await adminFirestore.collection('eventMessages').where('eventId', '==', eventId).get()
  ).docs;
  const entries = adminFirestore
    .collection('inboxEntries')
    .where('contentPaths', 'array-contains', message.ref.path);
  expect((await entries.get()).size).toBe(3);
  await organizer.call('deleteEventMessage', { eventId, eventMessageId: message.id });
  expect([(await entries.get()).size, (await message.ref.get()).exists]).toEqual([0, false]);
});

test('the export lists RSVPs and check-ins, with formulas escaped', async () => {
  for (const [index, isCheckedIn] of [
    [0, true],
    [2, true],
    [2, false],
    [4, true],
  ] as const)
    await organizer.call('setCheckIn', { eventId, memberId: members[index].id, isCheckedIn });
  const { text } = await organizer.call('exportRsvps', { eventId });
  expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Name: 'Seated', Answer: 'Going', Guests: '1', Attended: 'Yes' },
    { Name: 'Waitlisted', Answer: 'Waiting list', Guests: '2', 'Waiting list': '1' },
    { Name: 'Undecided', Answer: 'Maybe', Attended: '' },
    { Name: "'=Declined", Answer: 'Not going' },
    { Name: 'Unanswered', Answer: 'No answer', Attended: 'Yes' },
  ]);
});

test('an ordinary member cannot use an organizer callable', async () => {
  const client = await createTestClient(members[0]);
  const input = {
    eventId,
    memberId: members[0].id,
    isCheckedIn: true,
    idempotencyKey: eventId,
    eventMessageId: eventId,
    text: 'Text',
  };
  for (const name of [
    'setCheckIn',
    'exportRsvps',
    'sendEventMessage',
    'deleteEventMessage',
  ] as const)
    await expectErrorCode(client.call(name, input), 'permission_denied');
});

test('the last RSVP change within the rate limit pauses writing', async () => {
  const [{ id: memberId }] = await createTestMembers([{}]);
  for (const writtenAt of [Date.now(), Date.now() + WRITE_WINDOW_MS]) {
    await adminFirestore
      .doc(getWriteCounterPath({ memberId, kind: 'rsvp', writtenAt }))
      .set({ count: MAX_WRITES_PER_WINDOW.rsvp - 1 });
  }
  await storeRsvp(randomUUID(), memberId);
  const account = adminFirestore.doc(collections.accounts.getDocumentPath(memberId));
  await waitUntil(async () =>
    expect((await account.get()).get('writingPausedUntil')).toBeDefined(),
  );
});
