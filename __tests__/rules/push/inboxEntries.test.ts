import { collections } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { queryInboxEntries } from '../../../src/api/operations/inboxOperations';
import { buildInboxEntry } from '../../builders/inboxEntry';
import { createRulesMember, seedDocuments } from '../../support/rules';

const READ_MARK = { isRead: true, updatedAt: serverTimestamp() };

async function createEntry(account: Parameters<typeof createRulesMember>[0] = {}) {
  const { id: memberId, firestore } = await createRulesMember(account);
  const entry = buildInboxEntry({ memberId });
  const reference = doc(firestore, collections.inboxEntries.getDocumentPath(entry.id));
  await seedDocuments({ [reference.path]: entry });
  return { memberId, entry, reference };
}

test('the owner reads an entry and marks it as read, and can write nothing else', async () => {
  const { memberId, entry, reference } = await createEntry();

  await assertSucceeds(getDocs(queryInboxEntries(reference.parent, memberId)));
  await assertFails(updateDoc(reference, { isRead: true }));
  await assertSucceeds(updateDoc(reference, READ_MARK));
  await assertFails(updateDoc(reference, { ...READ_MARK, isRead: 'yes' }));
  await assertFails(updateDoc(reference, { ...READ_MARK, memberId: 'other' }));
  await assertFails(setDoc(doc(reference.parent), entry));
  await assertFails(deleteDoc(reference));
});

test('neither an organization admin nor a suspended owner reads or marks an entry', async () => {
  const { memberId, reference: ownReference } = await createEntry({ status: 'suspended' });
  const admin = await createRulesMember({ isOrganizationAdmin: true });

  for (const reference of [ownReference, doc(admin.firestore, ownReference.path)]) {
    await assertFails(getDoc(reference));
    await assertFails(getDocs(queryInboxEntries(reference.parent, memberId)));
    await assertFails(updateDoc(reference, READ_MARK));
  }
});
