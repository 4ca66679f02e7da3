import { randomUUID } from 'node:crypto';
import type { Account } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { createRulesMember, seedDocuments } from '../../support/rules';

const [groupId, authorId, reportId] = [randomUUID(), randomUUID(), randomUUID()];

beforeAll(() => seedDocuments({ [`groupReports/${reportId}`]: { groupId, authorId } }));

test.each<[string, boolean, Partial<Account>]>([
  ['an admin', true, { adminGroupIds: [groupId] }],
  ['a moderator', true, { moderatorGroupIds: [groupId] }],
  ['the reported admin', false, { id: authorId, adminGroupIds: [groupId] }],
  ['a suspended moderator', false, { moderatorGroupIds: [groupId], status: 'suspended' }],
  ["another group's moderator", false, { moderatorGroupIds: [randomUUID()] }],
  ['an organization admin', false, { isOrganizationAdmin: true }],
  ['a member', false, {}],
])("%s reads a group's reports: %s", async (_name, isAllowed, account) => {
  const { id, firestore } = await createRulesMember({ groupIds: [groupId], ...account });
  const assertRead = isAllowed ? assertSucceeds : assertFails;
  const reference = doc(firestore, 'groupReports', reportId);
  const reports = query(collection(firestore, 'groupReports'), where('groupId', '==', groupId));

  await assertRead(getDoc(reference));
  await assertFails(getDocs(reports));
  await assertFails(deleteDoc(reference));
  if (id === authorId) return;
  await assertRead(getDocs(query(reports, where('authorId', '!=', id), orderBy('createdAt'))));
});
