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
  updateDoc,
} from 'firebase/firestore';
import { buildMember } from '../../builders/member';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

describe.each(['members', 'directoryShards'])('reading %s', (collectionPath) => {
  const readDocument = (firestore) => getDoc(doc(firestore, collectionPath, '0'));
  const listDocuments = (firestore) =>
    getDocs(query(collection(firestore, collectionPath), limit(32)));

  it('is allowed for an active member', async () => {
    const { firestore } = await createRulesMember();

    await assertSucceeds(readDocument(firestore));
    await assertSucceeds(listDocuments(firestore));
  });

  it.each([
    ['a signed-out client', async () => getFirestoreAs(null)],
    ['a user without an account', async () => getFirestoreAs(buildMember().id)],
    [
      'an onboarding account',
      async () => (await createRulesMember({ status: 'onboarding' })).firestore,
    ],
    [
      'a suspended account',
      async () => (await createRulesMember({ status: 'suspended' })).firestore,
    ],
  ])('is denied for %s', async (_caller, getFirestore) => {
    const firestore = await getFirestore();

    await assertFails(readDocument(firestore));
    await assertFails(listDocuments(firestore));
  });
});

describe.each([
  ['a member', {}],
  ['an onboarding account', { status: 'onboarding' as const }],
  ['an organization admin', { isOrganizationAdmin: true }],
])('%s', (_caller, accountOverrides) => {
  it('cannot create their own profile', async () => {
    const { id, firestore } = await createRulesMember(accountOverrides);

    await assertFails(setDoc(doc(firestore, 'members', id), buildMember({ id })));
  });

  it('cannot write a badge, a name or a join date, nor delete a profile', async () => {
    const { id, firestore } = await createRulesMember(accountOverrides);
    for (const member of [buildMember({ id }), buildMember()]) {
      await seedDocuments({ [`members/${member.id}`]: member });
      const reference = doc(firestore, 'members', member.id);

      await assertFails(updateDoc(reference, { badges: ['admin'] }));
      await assertFails(updateDoc(reference, { badges: ['company'] }));
      await assertFails(updateDoc(reference, { displayName: 'Renamed' }));
      await assertFails(updateDoc(reference, { joinedAt: new Date() }));
      await assertFails(deleteDoc(reference));
    }
  });

  it('cannot write a directory shard', async () => {
    const { id, firestore } = await createRulesMember(accountOverrides);
    await seedDocuments({ 'directoryShards/0': { entries: {}, updatedAt: new Date() } });

    await assertFails(updateDoc(doc(firestore, 'directoryShards/0'), { [`entries.${id}`]: '[]' }));
    await assertFails(deleteDoc(doc(firestore, 'directoryShards/0')));
    await assertFails(setDoc(doc(firestore, 'directoryShards/32'), { entries: {} }));
  });
});
