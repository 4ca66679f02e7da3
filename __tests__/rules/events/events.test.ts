import { collections, RSVP_STATUSES } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

async function seedEvent(cancelledAt: Date | null = null) {
  const eventId = randomUUID();
  await seedDocuments({ [`events/${eventId}`]: { title: 'Annual meeting', cancelledAt } });
  return eventId;
}

async function createRsvpFixture() {
  const { id: memberId, firestore } = await createRulesMember();
  return { firestore, rsvp: { eventId: await seedEvent(), memberId, status: 'going' } };
}

type RsvpData = { eventId: string; memberId: string } & Record<string, unknown>;

const getRsvpReference = (firestore: Firestore, { eventId, memberId }: RsvpData) =>
  doc(firestore, collections.rsvps.getDocumentPath(eventId, memberId));
const writeRsvp = (firestore: Firestore, rsvp: RsvpData) =>
  setDoc(getRsvpReference(firestore, rsvp), rsvp);
const listRsvps = (firestore: Firestore, eventId: string) =>
  getDocs(query(collection(firestore, 'rsvps'), where('eventId', '==', eventId)));

test('only active members read events', async () => {
  const listEvents = (firestore: Firestore) => getDocs(collection(firestore, 'events'));
  await assertSucceeds(listEvents((await createRulesMember()).firestore));
  await assertFails(listEvents((await createRulesMember({ status: 'suspended' })).firestore));
  await assertFails(listEvents((await createRulesMember({ status: 'onboarding' })).firestore));
  await assertFails(listEvents(getFirestoreAs(null)));
});

test('no client writes an event, not even an organization admin', async () => {
  const { firestore } = await createRulesMember({ isOrganizationAdmin: true });
  const reference = doc(firestore, 'events', await seedEvent());
  await assertFails(setDoc(doc(firestore, 'events', randomUUID()), { title: 'Party' }));
  await assertFails(updateDoc(reference, { 'rsvpCounts.going': 100 }));
  await assertFails(deleteDoc(reference));
});

test('a member reads, sets, changes and deletes their own RSVP', async () => {
  const { firestore, rsvp } = await createRsvpFixture();
  await assertSucceeds(getDoc(getRsvpReference(firestore, rsvp)));
  for (const status of RSVP_STATUSES)
    await assertSucceeds(writeRsvp(firestore, { ...rsvp, status }));
  await assertSucceeds(deleteDoc(getRsvpReference(firestore, rsvp)));
});

test('an RSVP needs exact fields, its own id and an event that is not cancelled', async () => {
  const { firestore, rsvp } = await createRsvpFixture();
  await assertFails(writeRsvp(firestore, { ...rsvp, status: 'perhaps' }));
  await assertFails(writeRsvp(firestore, { ...rsvp, guestCount: 3 }));
  await assertFails(writeRsvp(firestore, { ...rsvp, eventId: randomUUID() }));
  await assertFails(writeRsvp(firestore, { ...rsvp, eventId: await seedEvent(new Date()) }));
  await assertFails(setDoc(getRsvpReference(firestore, { ...rsvp, eventId: randomUUID() }), rsvp));
});

test('a suspended member cannot write an RSVP', async () => {
  const { id: memberId, firestore } = await createRulesMember({ status: 'suspended' });
  await assertFails(writeRsvp(firestore, { eventId: await seedEvent(), memberId, status: 'no' }));
});

test.each([
  { isOrganizationAdmin: false, assertRead: assertFails },
  { isOrganizationAdmin: true, assertRead: assertSucceeds },
])(
  'another member writes no RSVP, and reads it only as admin: $isOrganizationAdmin',
  async ({ isOrganizationAdmin, assertRead }) => {
    const { firestore: ownerFirestore, rsvp } = await createRsvpFixture();
    const { firestore } = await createRulesMember({ isOrganizationAdmin });
    await assertFails(writeRsvp(firestore, rsvp));
    await writeRsvp(ownerFirestore, rsvp);
    await assertFails(writeRsvp(firestore, { ...rsvp, status: 'no' }));
    await assertFails(deleteDoc(getRsvpReference(firestore, rsvp)));
    await assertRead(getDoc(getRsvpReference(firestore, rsvp)));
    await assertRead(listRsvps(firestore, rsvp.eventId));
  },
);
