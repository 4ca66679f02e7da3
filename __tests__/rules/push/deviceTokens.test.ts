import { assertFails } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, seedDocuments } from '../../support/rules';

test.each(['deviceTokens', 'queryCaches'])(
  'no client reads or writes %s, not even an admin their own',
  async (collectionId) => {
    const { id: memberId, firestore } = await createRulesMember({ isOrganizationAdmin: true });
    const reference = doc(firestore, collectionId, randomUUID());
    const data = { memberId, token: 'token', platform: 'ios', groupIds: [] };

    await assertFails(setDoc(reference, data));
    await seedDocuments({ [reference.path]: data });
    await assertFails(getDoc(reference));
    await assertFails(getDocs(query(reference.parent, where('memberId', '==', memberId))));
    await assertFails(updateDoc(reference, { groupIds: [randomUUID()] }));
    await assertFails(deleteDoc(reference));
  },
);
