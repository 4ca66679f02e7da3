import { collections } from '@clubroom/domain';
import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, seedDocuments } from '../../support/rules';

test('no client reads or writes a queued notification, not even the admin who caused it', async () => {
  const { id: actorId, firestore } = await createRulesMember({ isOrganizationAdmin: true });
  const reference = doc(firestore, collections.queuedNotifications.getDocumentPath(randomUUID()));
  const data = { type: 'news', audience: { type: 'everyone' }, actorId, memberIds: [actorId] };

  await assertFails(setDoc(reference, data));
  await seedDocuments({ [reference.path]: data });
  await assertFails(getDoc(reference));
  await assertFails(getDocs(reference.parent));
  await assertFails(updateDoc(reference, { attemptCount: 0 }));
  await assertFails(deleteDoc(reference));
});
