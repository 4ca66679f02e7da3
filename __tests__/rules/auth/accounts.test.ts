import { isSessionRevoked } from '@clubroom/domain';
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

const REVOCATION_MS = 1_800_000_000_500;

test.each([
  [{ auth_time: 1_799_999_999 }, false],
  [{ auth_time: 1_800_000_000 }, false],
  [{ auth_time: 1_800_000_001 }, true],
  [{ auth_time: 1_800_000_000, verifiedAt: REVOCATION_MS + 1 }, true],
  [{ auth_time: 1_800_000_001, verifiedAt: REVOCATION_MS }, false],
])('rules and callables agree on a session with the claims %j', async (claims, isValid) => {
  const id = randomUUID();
  await seedDocuments({
    [`accounts/${id}`]: { status: 'active', sessionsValidAfter: new Date(REVOCATION_MS) },
  });
  const firestore = getFirestoreAs(id, claims);
  await (isValid ? assertSucceeds : assertFails)(getDoc(doc(firestore, 'members', id)));
  expect(isSessionRevoked({ sessionsValidAfter: REVOCATION_MS }, claims)).toBe(!isValid);

  const account = doc(firestore, 'accounts', id);
  await assertSucceeds(getDoc(account));
  await assertFails(updateDoc(account, { sessionsValidAfter: null }));
});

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
