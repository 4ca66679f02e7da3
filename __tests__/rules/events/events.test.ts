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

async function seedEvent(fields: object = {}) {
  const eventId = randomUUID();
  await seedDocuments({ [`events/${eventId}`]: { title: 'Annual meeting', ...fields } });
  return eventId;
}

test('only active members read events', async () => {
  const listEvents = (firestore: Firestore) =>
    getDocs(query(collection(firestore, 'events'), where('groupId', '==', null)));
  await assertSucceeds(listEvents((await createRulesMember()).firestore));
  await assertFails(listEvents((await createRulesMember({ status: 'suspended' })).firestore));
  await assertFails(listEvents((await createRulesMember({ status: 'onboarding' })).firestore));
  await assertFails(listEvents(getFirestoreAs(null)));
});

test('an event without a `groupId` field opens, but a query needs a `groupId` filter', async () => {
  const { firestore } = await createRulesMember({ isOrganizationAdmin: true });
  await assertSucceeds(getDoc(doc(firestore, 'events', await seedEvent())));
  await assertFails(getDocs(collection(firestore, 'events')));
});

test('a tombstone is denied like a missing event', async () => {
  const { firestore } = await createRulesMember();
  await assertFails(getDoc(doc(firestore, 'events', await seedEvent({ deletedAt: new Date() }))));
});

test("only a hidden group's members list its tombstones", async () => {
  const groupId = randomUUID();
  await seedDocuments({ [`groups/${groupId}`]: { visibility: 'hidden' } });
  await seedEvent({ groupId, deletedAt: new Date() });
  const listEvents = ({ firestore }: { firestore: Firestore }) =>
    getDocs(query(collection(firestore, 'events'), where('groupId', '==', groupId)));
  expect((await listEvents(await createRulesMember({ groupIds: [groupId] }))).size).toBe(1);
  await assertFails(listEvents(await createRulesMember()));
});

test('members read the event settings, and no client writes them', async () => {
  const getSettings = ({ firestore }: { firestore: Firestore }) =>
    doc(firestore, 'organizationSettings/events');
  await assertSucceeds(getDoc(getSettings(await createRulesMember())));
  await assertFails(getDoc(getSettings(await createRulesMember({ status: 'suspended' }))));
  const admin = await createRulesMember({ isOrganizationAdmin: true });
  await assertFails(setDoc(getSettings(admin), { areGroupEventsEnabled: true }));
});

test('no client writes an event, not even an organization admin', async () => {
  const { firestore } = await createRulesMember({ isOrganizationAdmin: true });
  const reference = doc(firestore, 'events', await seedEvent());
  await assertFails(setDoc(doc(firestore, 'events', randomUUID()), { title: 'Party' }));
  await assertFails(updateDoc(reference, { 'rsvpCounts.going': 100 }));
  await assertFails(deleteDoc(reference));
});
