import { collections, type Account } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, seedDocuments } from '../../support/rules';

const groupId = randomUUID();
const groupIds = [groupId];
const secret = randomUUID();
const welcomePath = collections.groupWelcomes.getDocumentPath(groupId);
const invitationPath = collections.groupInvitations.getDocumentPath(randomUUID());
const requests = [
  { status: 'pending', answers: [{ question: 'Why?', answer: 'Because' }] },
  { status: 'declined', declineReason: 'We are full' },
].map((fields) => ({ ...fields, groupId, memberId: randomUUID(), role: 'member' }));
const getRequestPath = ({ memberId }: { memberId: string }) =>
  collections.groupMemberships.getDocumentPath(groupId, memberId);

beforeAll(() =>
  seedDocuments({
    [collections.groups.getDocumentPath(groupId)]: { id: groupId, visibility: 'public' },
    [welcomePath]: { text: 'Welcome' },
    [invitationPath]: { groupId, secret, useCount: 0 },
    ...Object.fromEntries(requests.map((request) => [getRequestPath(request), request])),
  }),
);

test.each<[string, string[], Partial<Account>]>([
  ['an organization admin outside the group', [], { isOrganizationAdmin: true }],
  ['a suspended admin', [], { groupIds, adminGroupIds: groupIds, status: 'suspended' }],
  ['a member', ['welcome'], { groupIds }],
  ['a moderator', ['welcome', 'requests'], { groupIds, moderatorGroupIds: groupIds }],
  ['an admin', ['welcome', 'requests', 'invitations'], { groupIds, adminGroupIds: groupIds }],
])('in a public group, %s reads %j and writes nothing', async (_role, readableNames, account) => {
  const { firestore } = await createRulesMember(account);
  const [welcome, invitation] = [welcomePath, invitationPath].map((path) => doc(firestore, path));
  const assertRead = (name: string, read: Promise<unknown>) =>
    readableNames.includes(name) ? assertSucceeds(read) : assertFails(read);

  await assertRead('welcome', getDoc(welcome));
  await assertRead(
    'invitations',
    getDocs(query(invitation.parent, where('groupId', '==', groupId))),
  );
  for (const request of requests)
    await assertRead('requests', getDoc(doc(firestore, getRequestPath(request))));
  await assertFails(getDocs(query(invitation.parent, where('secret', '==', secret))));
  await assertFails(getDocs(welcome.parent));
  await assertFails(setDoc(welcome, { text: 'Changed' }));
  await assertFails(setDoc(doc(invitation.parent), { groupId, secret }));
  await assertFails(deleteDoc(invitation));
});

test.each(requests)('an applicant reads their own $status request', async (request) => {
  const { firestore } = await createRulesMember({ id: request.memberId });
  await assertSucceeds(getDoc(doc(firestore, getRequestPath(request))));
});
