import { collections } from '@clubroom/domain';
import { leaveAllGroups } from '../../../functions/src/groups/adminSuccession';
import { adminFirestore, createTestGroup, functionsContext } from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import { callAs, createMembers, expectConsistentGroup, readGroup } from '../groups/groupHelpers';

async function createGroupWithStaleCount() {
  const [admin, member] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin], members: [member], visibility: 'hidden' });
  await adminFirestore.doc(collections.groups.getDocumentPath(group.id)).update({ memberCount: 1 });
  return { admin, group };
}

test('100 simultaneous joins all succeed and are counted exactly', async () => {
  const [admin, ...members] = await createMembers(101);
  const group = await createTestGroup({ admins: [admin] });
  await Promise.all(members.map((member) => callAs(member, 'joinGroup', { groupId: group.id })));
  await expectConsistentGroup(group, [admin, ...members]);
  expect(await readGroup(group)).toMatchObject({ memberCount: 101 });
});

test('a stale memberCount does not let an admin delete a group that has members', async () => {
  const { admin, group } = await createGroupWithStaleCount();
  await expectErrorCode(
    callAs(admin, 'deleteGroup', { groupId: group.id, typedName: group.name }),
    'group_not_empty',
  );
});

test('a stale memberCount does not delete a hidden group with its departing admin', async () => {
  const { admin, group } = await createGroupWithStaleCount();
  await leaveAllGroups(functionsContext, admin.id);
  expect(await readGroup(group)).not.toBeNull();
});
