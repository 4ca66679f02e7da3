import { collections, type Group } from '@clubroom/domain';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { feedApi } from '../../../src/api/feed.api';
import { groupsApi } from '../../../src/api/groups.api';
import { membershipsApi } from '../../../src/api/memberships.api';
import { settingsChangesApi } from '../../../src/api/settingsChanges.api';
import { buildPost } from '../../builders/post';
import {
  callAs,
  changeVisibility,
  createMembers,
  manageMembersAs,
} from '../../functions/groups/groupHelpers';
import {
  adminFirestore,
  createTestGroup,
  startUsageMeter,
  type TestMember,
} from '../../support/admin';
import { openLiveQuery } from '../../support/openLiveQuery';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const { getDiscoverableGroups, getJoinedGroups, getVisibleGroups } = groupsApi.endpoints;
const { getSettingsChanges } = settingsChangesApi.endpoints;

type Device = Awaited<ReturnType<typeof startTestStore>>;

const isStored = ({ storage }: Device, text: string) => [...storage.entries].join().includes(text);
const listNames = (groups: Group[]) => groups.map(({ name }) => name).sort();

test('a restart reads only the joined groups that changed, and a removal purges its group', async () => {
  const [admin, member] = await createMembers(2);
  const groups: Group[] = [];
  for (const name of ['Archery', 'Bowling', 'Curling']) {
    const group = await createTestGroup({
      admins: [admin],
      members: [member],
      name,
      visibility: 'hidden',
    });
    await adminFirestore
      .doc(collections.groups.getDocumentPath(group.id))
      .update({ updatedAt: new Date(group.createdAt) });
    groups.push(group);
  }
  await waitForTriggers();
  const device = await startTestStore(member);
  await openLiveQuery(device.store, getJoinedGroups);
  await waitUntil(() => isStored(device, 'Archery'));
  device.stopStore();
  await device.flushListeners();
  await callAs(admin, 'updateGroup', { groupId: groups[0].id, name: 'Angling' });

  const readUsage = await startUsageMeter([member.id]);
  const { store } = await startTestStore(member, { storage: device.storage });
  const { getState } = await openLiveQuery(store, getJoinedGroups);

  expect(listNames(getState().value)).toEqual(['Angling', 'Bowling', 'Curling']);
  expect(await readUsage(['groups', 'groupMemberships'])).toMatchObject({
    readCount: 2,
    lookupCount: 1,
  });

  await manageMembersAs(admin, groups[1], 'remove', member);
  await waitUntil(() => expect(listNames(getState().value)).toEqual(['Angling', 'Curling']));
  await waitUntil(() => !isStored(device, 'Bowling'));
});

test('the newest members are read again only after the group has changed', async () => {
  const [admin, newMember] = await createMembers(2);
  const { id: groupId } = await createTestGroup({ admins: [admin] });
  async function countRecentMembers({ store }: Device, memberCount: number) {
    const joinedGroups = await openLiveQuery(store, getJoinedGroups);
    await joinedGroups.waitForState({ value: [{ memberCount }] });
    const argument = { groupId, groupUpdatedAt: joinedGroups.getState().value[0].updatedAt };
    const { getState } = await openLiveQuery(
      store,
      membershipsApi.endpoints.getRecentMemberships,
      argument,
    );
    return getState().value.length;
  }
  const device = await startTestStore(admin);
  await countRecentMembers(device, 1);
  await waitUntil(() => isStored(device, `${groupId}_${admin.id}`));
  device.stopStore();

  const readUsage = await startUsageMeter([admin.id]);
  const restartedDevice = await startTestStore(admin, { storage: device.storage });
  expect(await countRecentMembers(restartedDevice, 1)).toBe(1);
  expect((await readUsage(['groupMemberships'])).rows).toEqual([]);

  await callAs(newMember, 'joinGroup', { groupId });
  expect(await countRecentMembers(restartedDevice, 2)).toBe(2);
});

test.each<[string, (admin: TestMember, group: Group) => Promise<unknown>]>([
  ['hidden', (admin, group) => changeVisibility(admin, group, 'request', 'hidden')],
  [
    'deleted',
    (admin, { id, name }) => callAs(admin, 'deleteGroup', { groupId: id, typedName: name }),
  ],
])(
  'a group that is %s while the app is closed leaves the stored list',
  async (_name, unlistGroup) => {
    const [admin, member] = await createMembers(2);
    const group = await createTestGroup({ admins: [admin], visibility: 'request' });
    async function listVisibleNames({ store }: Device) {
      const changes = (await openLiveQuery(store, getSettingsChanges)).getState().value;
      const argument = { unlistedAt: changes?.groupUnlistedAt ?? 0 };
      return listNames((await openLiveQuery(store, getVisibleGroups, argument)).getState().value);
    }
    const device = await startTestStore(member);
    await openLiveQuery(device.store, getDiscoverableGroups);
    expect(await listVisibleNames(device)).toContain(group.name);
    await waitUntil(() => isStored(device, group.name));
    device.stopStore();

    await unlistGroup(admin, group);

    const restartedDevice = await startTestStore(member, { storage: device.storage });
    await waitUntil(() => !isStored(device, group.name));
    expect(await listVisibleNames(restartedDevice)).not.toContain(group.name);
  },
);

test('the posts of a group that stops being public leave a device that has not joined it', async () => {
  const [admin, member] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin], visibility: 'public' });
  const post = buildPost({ groupId: group.id, authorId: admin.id });
  await storeFeedContent([post]);
  const device = await startTestStore(member);
  await openLiveQuery(device.store, getSettingsChanges);
  await openLiveQuery(device.store, feedApi.endpoints.getPosts, { groupId: group.id });
  await waitUntil(() => isStored(device, post.id));
  device.stopStore();

  await changeVisibility(admin, group, 'public', 'request');
  await startTestStore(member, { storage: device.storage });

  await waitUntil(() => expect(isStored(device, post.id)).toBe(false));
});
