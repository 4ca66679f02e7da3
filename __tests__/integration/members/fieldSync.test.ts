import { DEFAULT_PROFILE_FIELDS, HOUR_MS } from '@clubroom/domain';
import { storeProfileValues } from '../../../dev/seed/storeProfileValues';
import { membersApi } from '../../../src/api/members.api';
import { settingsChangesApi } from '../../../src/api/settingsChanges.api';
import { createLiveSelector } from '../../../src/store/liveQueries';
import { selectDirectory } from '../../../src/store/members/directorySelectors';
import { adminFirestore, createTestMembers } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { createUniqueName } from '../../support/createUniqueName';
import { resetProfileFields } from '../../support/resetProfileFields';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const { getFieldShards } = membersApi.endpoints;
const selectFieldShards = createLiveSelector(getFieldShards);
const selectChanges = createLiveSelector(settingsChangesApi.endpoints.getSettingsChanges);
const cityField = DEFAULT_PROFILE_FIELDS.find(({ id }) => id === 'city');

const getState = ({ store }) => selectFieldShards(store.getState());
const isInMemory = (device, text) => JSON.stringify(getState(device)).includes(text);
const findStorageKey = ({ storage }, text) =>
  [...storage.entries].find(([, json]) => json.includes(text))?.[0] ?? null;

let viewer, member, city;

beforeEach(async () => {
  [viewer, member] = await createTestMembers([{}, { isOrganizationAdmin: true }]);
  city = createUniqueName('City');
  await storeProfileValues([{ id: member.id, values: { city: [city] } }]);
});
afterEach(resetProfileFields);

async function openList(options?) {
  const device = await startTestStore(viewer, options);
  void device.store.dispatch(getFieldShards.initiate(undefined));
  await waitUntil(() => getState(device).value !== undefined);
  return device;
}

/** Returns the storage of a closed app that has cached `city`. */
async function createSynchronizedStorage() {
  const device = await openList();
  await waitUntil(() =>
    [...device.storage.entries.keys()].some((key) => key.endsWith('directoryFields/manifest')),
  );
  device.stopStore();
  expect(findStorageKey(device, city)).not.toBeNull();
  return device.storage;
}

it('reads no values at launch', async () => {
  const device = await startTestStore(viewer);
  await waitUntil(() => !selectDirectory(device.store.getState()).isStale);

  expect(getFieldShards.select(undefined)(device.store.getState()).isUninitialized).toBe(true);
  expect(JSON.stringify(device.store.getState())).not.toContain(city);
});

it('has the values after a restart without a connection', async () => {
  const device = await openList({ storage: await createSynchronizedStorage(), isOnline: false });

  expect(isInMemory(device, city)).toBe(true);
});

it('rereads an unchanged shard only if its cached row is missing', async () => {
  const storage = await createSynchronizedStorage();
  const { docs } = await adminFirestore.collection('fieldShards').get();
  const shard = docs.find((document) => document.get('entries').includes(city));
  const marker = createUniqueName('Reread');
  await shard.ref.update({
    entries: shard.get('entries').replace(city, marker),
    updatedAt: new Date(Date.now() - HOUR_MS),
  });

  const device = await openList({ storage });
  await waitUntil(() => !getState(device).isStale);
  expect(isInMemory(device, marker)).toBe(false);

  device.stopStore();
  storage.entries.delete(findStorageKey(device, city));
  const restartedDevice = await openList({ storage });
  await waitUntil(() => expect(isInMemory(restartedDevice, marker)).toBe(true));
});

it.each([
  ['its field is retired', 'setProfileFieldRetired', { fieldId: 'city', isRetired: true }],
  [
    'its field becomes private',
    'saveProfileField',
    { fieldId: 'city', field: { ...cityField, visibility: 'admins' } },
  ],
  ['its member leaves the directory', 'setUnlisted', { isUnlisted: true }],
] as const)('removes a value from open and closed devices when %s', async (_cause, name, input) => {
  const storage = await createSynchronizedStorage();
  const openDevice = await openList();
  await waitUntil(() => findStorageKey(openDevice, city));

  await (await createTestClient(member)).call(name, input);

  for (const device of [openDevice, await openList({ storage })]) {
    await waitUntil(() => expect(findStorageKey(device, city)).toBeNull());
    expect(isInMemory(device, city)).toBe(false);
  }
});

it.each(['before', 'after'])(
  'removes the values of a field retired %s launch from a device that opens no list',
  async (retirementTime) => {
    const storage = await createSynchronizedStorage();
    const adminClient = await createTestClient(member);

    if (retirementTime === 'after') {
      const { store } = await startTestStore(viewer, { storage });
      await waitUntil(() => !selectChanges(store.getState()).isStale);
    }
    await adminClient.call('setProfileFieldRetired', { fieldId: 'city', isRetired: true });
    if (retirementTime === 'before') await startTestStore(viewer, { storage });

    await waitUntil(() => expect(findStorageKey({ storage }, city)).toBeNull());
  },
);
