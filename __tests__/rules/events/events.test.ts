import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  setDoc,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

async function seedEvent() {
  const eventId = randomUUID();
  await seedDocuments({ [`events/${eventId}`]: { title: 'Annual meeting' } });
  return eventId;
}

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
