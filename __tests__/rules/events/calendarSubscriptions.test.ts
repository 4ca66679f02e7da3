import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

test('only its active owner reads a calendar subscription, and no client writes one', async () => {
  const { id, firestore } = await createRulesMember();
  const admin = await createRulesMember({ isOrganizationAdmin: true });
  const path = `calendarSubscriptions/${id}`;
  const subscription = { memberId: id, secret: 'a'.repeat(40), createdAt: new Date() };
  await assertFails(setDoc(doc(firestore, path), subscription));
  await seedDocuments({ [path]: subscription });

  await assertSucceeds(getDoc(doc(firestore, path)));
  await assertFails(setDoc(doc(firestore, path), subscription));
  await assertFails(deleteDoc(doc(firestore, path)));
  await assertFails(getDoc(doc(admin.firestore, path)));
  await assertFails(getDocs(collection(admin.firestore, 'calendarSubscriptions')));
  await assertFails(getDoc(doc(getFirestoreAs(null), path)));
  await createRulesMember({ id, status: 'suspended' });
  await assertFails(getDoc(doc(firestore, path)));
});
