import {
  collections,
  DAY_MS,
  DEFAULT_RSVP_SETTINGS,
  RSVP_STATUSES,
  type Account,
  type RsvpSettings,
} from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, seedDocuments } from '../../support/rules';

const [PUBLIC_GROUP_ID, HIDDEN_GROUP_ID, ARCHIVED_GROUP_ID] = [
  randomUUID(),
  randomUUID(),
  randomUUID(),
];
const GOING_FILTER = where('status', '==', 'going');

interface FixtureOptions {
  account?: Partial<Account>;
  event?: object;
  /** Without them, the event is in the format of version 1.0.0. */
  settings?: Partial<RsvpSettings>;
}

beforeAll(() =>
  seedDocuments({
    [`groups/${PUBLIC_GROUP_ID}`]: { visibility: 'public' },
    [`groups/${HIDDEN_GROUP_ID}`]: { visibility: 'hidden' },
    [`groups/${ARCHIVED_GROUP_ID}`]: { visibility: 'public', archivedAt: new Date() },
  }),
);

async function createFixture({ account, event, settings }: FixtureOptions = {}) {
  const { id: memberId, firestore } = await createRulesMember(account);
  const eventId = randomUUID();
  await seedDocuments({
    [`events/${eventId}`]: {
      startsAt: new Date(Date.now() + DAY_MS),
      cancelledAt: null,
      ...(settings && { rsvpSettings: { ...DEFAULT_RSVP_SETTINGS, ...settings } }),
      ...event,
    },
  });
  const getReference = (name: 'rsvps' | 'allocations' | 'checkIns', ownerId: string = memberId) =>
    doc(firestore, collections[name].getDocumentPath(eventId, ownerId));
  const rsvp = { eventId, memberId, status: 'going', guestCount: 0 };
  return {
    firestore,
    rsvp,
    getReference,
    seedRsvp: (overrides: object) =>
      seedDocuments({ [getReference('rsvps').path]: { ...rsvp, ...overrides } }),
    writeRsvp: (overrides: object = {}, ownerId?: string) =>
      setDoc(getReference('rsvps', ownerId), {
        ...rsvp,
        answeredAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
        ...overrides,
      }),
    listDocuments: (path: string, ...filters: QueryConstraint[]) =>
      getDocs(query(collection(firestore, path), where('eventId', '==', eventId), ...filters)),
  };
}

const assertAccess = (isAllowed: boolean, request: Promise<unknown>) =>
  isAllowed ? assertSucceeds(request) : assertFails(request);

test('a member reads, sets, changes and deletes their own RSVP', async () => {
  const { getReference, writeRsvp } = await createFixture();
  await assertSucceeds(getDoc(getReference('rsvps')));
  await assertSucceeds(getDoc(getReference('allocations')));
  for (const status of RSVP_STATUSES) await assertSucceeds(writeRsvp({ status }));
  await assertFails(writeRsvp({ guestCount: 1 }));
  await assertSucceeds(deleteDoc(getReference('rsvps')));
});

test.each(['rsvps', 'allocations'])(
  'a member lists only their own %s of all events',
  async (path) => {
    const { id, firestore } = await createRulesMember({ isOrganizationAdmin: true });
    const listByMember = (memberId: string) =>
      getDocs(query(collection(firestore, path), where('memberId', '==', memberId)));
    await assertSucceeds(listByMember(id));
    await assertFails(listByMember(randomUUID()));
  },
);

test('an RSVP needs exact fields, the server time and an allowed guest count', async () => {
  const { writeRsvp } = await createFixture({ settings: { maxGuestCount: 2 } });
  for (const overrides of [
    { status: 'perhaps' },
    { seatCount: 1 },
    { eventId: randomUUID() },
    { answeredAt: new Date(1) },
    { updatedAt: new Date(1) },
    { guestCount: 3 },
    { guestCount: -1 },
    { guestCount: 0.5 },
    { status: 'maybe', guestCount: 1 },
  ])
    await assertFails(writeRsvp(overrides));
  await assertSucceeds(writeRsvp({ guestCount: 2 }));
});

test.each<[string, FixtureOptions, boolean]>([
  [
    'a group member',
    { account: { groupIds: [HIDDEN_GROUP_ID] }, event: { groupId: HIDDEN_GROUP_ID } },
    true,
  ],
  ['a member before the deadline', { settings: { deadlineHours: 23 } }, true],
  ['a member after the deadline', { settings: { deadlineHours: 25 } }, false],
  ['a non-member of a public group', { event: { groupId: PUBLIC_GROUP_ID } }, false],
  [
    'a member of an archived group',
    { account: { groupIds: [ARCHIVED_GROUP_ID] }, event: { groupId: ARCHIVED_GROUP_ID } },
    false,
  ],
  ['a member after a cancellation', { event: { cancelledAt: new Date() } }, false],
  ['a suspended member', { account: { status: 'suspended' } }, false],
  [
    'a rate-limited member',
    { account: { writingPausedUntil: new Date(Date.now() + DAY_MS) as never } },
    false,
  ],
])('an RSVP by %s', async (_, options, isAllowed) => {
  await assertAccess(isAllowed, (await createFixture(options)).writeRsvp());
});

test('after the deadline a member only brings fewer guests or declines', async () => {
  const { seedRsvp, writeRsvp } = await createFixture({
    settings: { maxGuestCount: 3, deadlineHours: 25 },
  });
  await seedRsvp({ guestCount: 2 });
  await assertFails(writeRsvp({ guestCount: 3 }));
  await assertSucceeds(writeRsvp({ guestCount: 1 }));
  await assertFails(writeRsvp({ status: 'maybe' }));
  await assertSucceeds(writeRsvp({ status: 'no' }));
  await assertFails(writeRsvp());
});

test('an organizer writes no other RSVP, allocation, check-in or message', async () => {
  const { firestore, rsvp, getReference, writeRsvp } = await createFixture({
    account: { isOrganizationAdmin: true },
  });
  const memberId = randomUUID();
  await assertFails(writeRsvp({ memberId }, memberId));
  await assertFails(deleteDoc(getReference('rsvps', memberId)));
  for (const reference of [
    getReference('allocations'),
    getReference('checkIns'),
    doc(firestore, 'eventMessages', memberId),
  ])
    await assertFails(setDoc(reference, rsvp));
});

test.each<[string, 'nothing' | 'attendees' | 'everything', FixtureOptions]>([
  ['a member', 'attendees', {}],
  ['a member, with the list hidden,', 'nothing', { settings: { isAttendeeListHidden: true } }],
  [
    'an admin, with the list hidden,',
    'everything',
    { account: { isOrganizationAdmin: true }, settings: { isAttendeeListHidden: true } },
  ],
  ['a non-member of a public group', 'attendees', { event: { groupId: PUBLIC_GROUP_ID } }],
  [
    'an organization admin outside a hidden group',
    'nothing',
    { account: { isOrganizationAdmin: true }, event: { groupId: HIDDEN_GROUP_ID } },
  ],
  [
    'a group admin',
    'everything',
    {
      account: { groupIds: [HIDDEN_GROUP_ID], adminGroupIds: [HIDDEN_GROUP_ID] },
      event: { groupId: HIDDEN_GROUP_ID },
    },
  ],
])('%s reads %s', async (_, access, options) => {
  const { getReference, listDocuments } = await createFixture(options);
  await assertAccess(
    access !== 'nothing',
    listDocuments('rsvps', GOING_FILTER, where('answeredAt', '>', new Date(0))),
  );
  await assertAccess(
    access !== 'nothing',
    listDocuments('allocations', where('queuedAt', '>', new Date(0))),
  );
  // Without its time filter, a query would include the RSVPs of version 1.0.0.
  await assertAccess(access === 'everything', listDocuments('rsvps', GOING_FILTER));
  await assertAccess(
    access === 'everything',
    listDocuments('rsvps', where('answeredAt', '>', new Date(0))),
  );
  for (const path of ['allocations', 'checkIns', 'eventMessages'])
    await assertAccess(access === 'everything', listDocuments(path));
  for (const name of ['rsvps', 'allocations'] as const)
    await assertFails(getDoc(getReference(name, randomUUID())));
});

test.each([
  ['going', null, true],
  ['maybe', null, true],
  ['no', null, false],
  ['going', HIDDEN_GROUP_ID, false],
])(
  'messages are read with an RSVP of %s and access to the event: %#',
  async (status, groupId, isAllowed) => {
    const { seedRsvp, listDocuments } = await createFixture({ event: { groupId } });
    await seedRsvp({ status });
    await assertAccess(isAllowed, listDocuments('eventMessages'));
  },
);
