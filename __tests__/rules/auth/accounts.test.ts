import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

test.each(['onboarding', 'active', 'suspended'] as const)(
  'a member reads their own %s account',
  async (status) => {
    const { id, firestore } = await createRulesMember({ status });
    await assertSucceeds(getDoc(doc(firestore, 'accounts', id)));
  },
);

test('nobody else reads an account, not even an organization admin', async () => {
  const member = await createRulesMember();
  const admin = await createRulesMember({ isOrganizationAdmin: true });
  await assertFails(getDoc(doc(admin.firestore, 'accounts', member.id)));
  await assertFails(getDocs(collection(admin.firestore, 'accounts')));
  await assertFails(getDoc(doc(getFirestoreAs(null), 'accounts', member.id)));
});

test('no client creates an account, deletes it or writes a role', async () => {
  const { id, firestore } = await createRulesMember();
  const account = doc(firestore, 'accounts', id);
  await assertFails(updateDoc(account, { isOrganizationAdmin: true }));
  await assertFails(updateDoc(account, { adminGroupIds: [randomUUID()] }));
  await assertFails(deleteDoc(account));
  const unknownId = randomUUID();
  await assertFails(
    setDoc(doc(getFirestoreAs(unknownId), 'accounts', unknownId), { status: 'active' }),
  );
});

test.each([
  'signInCodes',
  'passkeys',
  'passkeyChallenges',
  'pendingUploads',
  'rateLimits',
  'unknownCollection',
])('nobody reads or writes %s', async (collectionId) => {
  const { id, firestore } = await createRulesMember({ isOrganizationAdmin: true });
  await seedDocuments({ [`${collectionId}/${id}`]: { memberId: id } });
  await assertFails(getDoc(doc(firestore, collectionId, id)));
  await assertFails(setDoc(doc(firestore, collectionId, id), { memberId: id }));
});
