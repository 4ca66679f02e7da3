import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

describe.each(['rosterEntries', 'organizationSettings', 'deletionRequests', 'reports'])(
  '%s',
  (collectionId) => {
    const path = `${collectionId}/${randomUUID()}`;
    beforeAll(() => seedDocuments({ [path]: { authorId: randomUUID() } }));

    test('is readable only by an active organization admin', async () => {
      const admin = await createRulesMember({ isOrganizationAdmin: true });
      const groupAdmin = await createRulesMember({ adminGroupIds: [randomUUID()] });
      const suspendedAdmin = await createRulesMember({
        isOrganizationAdmin: true,
        status: 'suspended',
      });
      await assertSucceeds(getDoc(doc(admin.firestore, path)));
      for (const firestore of [
        groupAdmin.firestore,
        suspendedAdmin.firestore,
        getFirestoreAs(null),
      ]) {
        await assertFails(getDoc(doc(firestore, path)));
        await assertFails(getDocs(query(collection(firestore, collectionId), limit(1))));
      }
    });

    test('is not writable by an organization admin', async () => {
      const { id, firestore } = await createRulesMember({ isOrganizationAdmin: true });
      await assertFails(setDoc(doc(firestore, collectionId, id), {}));
      await assertFails(updateDoc(doc(firestore, path), { authorId: id }));
      await assertFails(deleteDoc(doc(firestore, path)));
    });
  },
);

test.each(['removedRosterEntries', 'rosterAssignments', 'suppressedIdentities', 'emailChanges'])(
  'an organization admin can neither read nor write %s',
  async (collectionId) => {
    const { firestore } = await createRulesMember({ isOrganizationAdmin: true });
    const reference = doc(firestore, collectionId, randomUUID());
    await seedDocuments({ [reference.path]: { name: 'Ada Sample' } });
    await assertFails(getDoc(reference));
    await assertFails(setDoc(reference, { name: 'Tom Tester' }));
  },
);

test('an admin cannot read a report about themself', async () => {
  const { id, firestore } = await createRulesMember({ isOrganizationAdmin: true });
  await seedDocuments({ [`reports/${id}`]: { authorId: id, createdAt: new Date() } });
  const queue = query(collection(firestore, 'reports'), orderBy('createdAt'), limit(100));
  await assertFails(getDoc(doc(firestore, 'reports', id)));
  await assertFails(getDocs(queue));
  const { docs } = await getDocs(query(queue, where('authorId', '!=', id)));
  expect(docs.map((report) => report.id)).not.toContain(id);
});

test('a member reads their own deletion request, but cannot write it', async () => {
  const { id, firestore } = await createRulesMember();
  const reference = doc(firestore, 'deletionRequests', id);
  await assertSucceeds(getDoc(reference));
  await assertFails(
    setDoc(reference, { deletionRequestedAt: new Date(), shouldDeleteContent: true }),
  );
});

test.each([false, true])(
  'no client writes a role, badge or status (isOrganizationAdmin: %s)',
  async (isOrganizationAdmin) => {
    const caller = await createRulesMember({ isOrganizationAdmin });
    for (const { id } of [caller, await createRulesMember()]) {
      await seedDocuments({ [`members/${id}`]: { badges: [] } });
      await assertFails(updateDoc(doc(caller.firestore, 'members', id), { badges: ['company'] }));
      await assertFails(
        updateDoc(doc(caller.firestore, 'accounts', id), { isOrganizationAdmin: true }),
      );
      for (const field of ['status', 'email', 'endReason', 'movedAt'])
        await assertFails(updateDoc(doc(caller.firestore, 'accounts', id), { [field]: null }));
    }
  },
);

test('only active members read the appearance, and no client writes it', async () => {
  const path = 'organizationSettings/appearance';
  await seedDocuments({ [path]: { name: 'Example Society' } });
  const member = await createRulesMember({});
  const admin = await createRulesMember({ isOrganizationAdmin: true });
  const suspendedMember = await createRulesMember({ status: 'suspended' });
  await assertSucceeds(getDoc(doc(member.firestore, path)));
  await assertFails(getDoc(doc(suspendedMember.firestore, path)));
  await assertFails(getDoc(doc(getFirestoreAs(null), path)));
  await assertFails(updateDoc(doc(admin.firestore, path), { name: 'Other Society' }));
});

test('only active members read when the settings changed, and no client writes it', async () => {
  const path = 'organizationSettings/changes';
  const admin = await createRulesMember({ isOrganizationAdmin: true });
  const suspendedMember = await createRulesMember({ status: 'suspended' });
  await assertSucceeds(getDoc(doc((await createRulesMember({})).firestore, path)));
  await assertFails(getDoc(doc(suspendedMember.firestore, path)));
  await assertFails(getDoc(doc(getFirestoreAs(null), path)));
  await assertFails(setDoc(doc(admin.firestore, path), { fieldWithdrawnAt: new Date() }));
});
