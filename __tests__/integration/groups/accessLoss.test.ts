import type { Group } from '@clubroom/domain';
import { suspendMembers } from '../../../functions/src/admin/suspendMembers';
import { membershipsApi } from '../../../src/api/memberships.api';
import { selectAccount } from '../../../src/reducers/session.reducer';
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
  const { getRequestCounts } = membershipsApi.endpoints;
  const argument = { memberId: admin.id, groupIds: [group.id] };
  await store.dispatch(getRequestCounts.initiate(argument));
  const getCounts = () => getRequestCounts.select(argument)(store.getState()).data;
  await waitUntil(() => getCounts()?.isStale === false);

  await revokeAccess(group, admin, otherAdmin);
  await waitUntil(() => selectAccount(store.getState())?.adminGroupIds.length === 0);
  expect(getCounts()?.error).toEqual({ code: 'permission_denied' });
});

it('applies a suspension, whose commit denies only the listener of the directory', async () => {
  const [member, actor] = await createMembers(2);
  const { store } = await startTestStore(member);
  await waitUntil(() => !store.getState().directory.isStale);

  await suspendMembers(functionsContext, actor.id, [member.id]);
  await waitUntil(() => selectAccount(store.getState())?.status !== 'active');
  expect(selectAccount(store.getState())?.status).toBe('suspended');
});
