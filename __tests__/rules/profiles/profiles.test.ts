import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
} from 'firebase/firestore';
import { createRulesMember, getFirestoreAs } from '../../support/rules';

test('only active members read the definitions, the shards and shared contact details', async () => {
  const [owner, member, suspended, onboarding] = await Promise.all([
    createRulesMember(),
    createRulesMember(),
    createRulesMember({ status: 'suspended' }),
    createRulesMember({ status: 'onboarding' }),
  ]);
  for (const path of [
    'profileSettings/fields',
    'fieldShards/city_0',
    `contactDetails/${owner.id}`,
  ]) {
    await assertSucceeds(getDoc(doc(member.firestore, path)));
    for (const firestore of [suspended.firestore, onboarding.firestore, getFirestoreAs(null)]) {
      await assertFails(getDoc(doc(firestore, path)));
    }
  }
  await assertSucceeds(getDocs(query(collection(member.firestore, 'fieldShards'), limit(1))));
});

describe.each([false, true])('a member with isOrganizationAdmin: %s', (isOrganizationAdmin) => {
  test('reads only their own stored values', async () => {
    const { id, firestore } = await createRulesMember({ isOrganizationAdmin });
    await assertSucceeds(getDoc(doc(firestore, 'profileValues', id)));
    await assertFails(getDoc(doc(firestore, 'profileValues', (await createRulesMember()).id)));
    await assertFails(getDoc(doc(firestore, 'profileSettings/shards')));
  });

  test('cannot list values or contact details, or read those of a suspended member', async () => {
    const { firestore } = await createRulesMember({ isOrganizationAdmin });
    const suspended = await createRulesMember({ status: 'suspended' });
    await assertFails(getDoc(doc(firestore, 'contactDetails', suspended.id)));
    for (const collectionId of ['profileValues', 'contactDetails', 'profileSettings']) {
      await assertFails(getDocs(query(collection(firestore, collectionId), limit(1))));
    }
  });

  test('writes no profile document, not even their own', async () => {
    const { id, firestore } = await createRulesMember({ isOrganizationAdmin });
    for (const path of [
      'profileSettings/fields',
      'profileSettings/shards',
      'fieldShards/city_0',
      `profileValues/${id}`,
      `contactDetails/${id}`,
      `members/${id}`,
    ]) {
      await assertFails(setDoc(doc(firestore, path), { isUnlisted: true }, { merge: true }));
      await assertFails(deleteDoc(doc(firestore, path)));
    }
  });
});
