import type { Group } from '@clubroom/domain';
import { suspendMembers } from '../../../functions/src/admin/suspendMembers';
import { membershipsApi } from '../../../src/api/memberships.api';
import { selectAccount } from '../../../src/reducers/session.reducer';
import { selectDirectory } from '../../../src/store/members/directorySelectors';
import { callAs, createMembers, manageMembersAs } from '../../functions/groups/groupHelpers';
import { createTestGroup, functionsContext, type TestMember } from '../../support/admin';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

type RevokeAccess = (group: Group, admin: TestMember, otherAdmin: TestMember) => Promise<unknown>;

it.each<[string, RevokeAccess]>([
  ['demotion', (group, admin, otherAdmin) => manageMembersAs(otherAdmin, group, 'demote', admin)],
  ['removal', (group, admin, otherAdmin) => manageMembersAs(otherAdmin, group, 'remove', admin)],
  [
    'deletion',
    async (group, admin, otherAdmin) => {
      await manageMembersAs(admin, group, 'remove', otherAdmin);
      await callAs(admin, 'deleteGroup', { groupId: group.id, typedName: group.name });
    },
  ],
])('applies a %s whose commit also denies an open listener', async (_name, revokeAccess) => {
  const [admin, otherAdmin] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin, otherAdmin], visibility: 'hidden' });
  const { store } = await startTestStore(admin);
  const { getMemberships } = membershipsApi.endpoints;
  const argument = { filter: { groupId: group.id, status: 'pending' as const }, maxCount: 50 };
  await store.dispatch(getMemberships.initiate(argument));
  const getRequests = () => getMemberships.select(argument)(store.getState()).data;
  await waitUntil(() => getRequests()?.isStale === false);

  await revokeAccess(group, admin, otherAdmin);
  await waitUntil(() => selectAccount(store.getState())?.adminGroupIds.length === 0);
  await waitUntil(() => expect(getRequests()?.error).toEqual({ code: 'permission_denied' }));
});

it('applies a suspension, whose commit denies only the listener of the directory', async () => {
  const [member, actor] = await createMembers(2);
  const { store } = await startTestStore(member);
  await waitUntil(() => !selectDirectory(store.getState()).isStale);

  await suspendMembers(functionsContext, actor.id, [member.id]);
  await waitUntil(() => selectAccount(store.getState()) === null);
  expect(store.getState().signIn.sessionEndReason).toBe('suspended');
});
