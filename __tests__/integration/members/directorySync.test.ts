import {
  decodeDirectoryEntry,
  encodeDirectoryEntry,
  getDirectoryShardIndex,
  HOUR_MS,
  memberDocumentSchema,
  MINUTE_MS,
} from '@clubroom/domain';
import { chunk, keyBy, mapValues, range } from 'es-toolkit';
import { commitMembers } from '../../../dev/seed/commitMembers';
import { parseDocuments } from '../../../functions/src/core/documents';
import {
  selectDirectory,
  selectMemberSearchIndex,
} from '../../../src/store/members/directorySelectors';
import { buildMember } from '../../builders/member';
import { adminFirestore, createTestMember, startUsageMeter } from '../../support/admin';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const getShards = ({ store }) => selectDirectory(store.getState()).value;
const getEntries = (device) =>
  mapValues(Object.assign({}, ...(getShards(device) ?? [])), (encodedEntry, id) =>
    decodeDirectoryEntry(id, encodedEntry),
  );

async function readServerEntries() {
  const { docs } = await adminFirestore.collection('members').get();
  const members = parseDocuments(docs, memberDocumentSchema).filter(
    (member) => member.status !== 'deleted',
  );
  return keyBy(
    members.map((member) => decodeDirectoryEntry(member.id, encodeDirectoryEntry(member))),
    ({ id }) => id,
  );
}

const findStorageKey = ({ storage }, suffix) =>
  [...storage.entries.keys()].find((key) => key.endsWith(suffix)) ?? null;

async function startDevice(viewer, options?) {
  const device = await startTestStore(viewer, options);
  await waitUntil(() => !selectDirectory(device.store.getState()).isStale);
  await waitUntil(() => findStorageKey(device, 'directory/manifest'));
  return device;
}

/** Commits 250 joins, 500 edits, 125 suspensions and 125 deletions. */
async function commitThousandChanges() {
  const members = range(250).map((index) => buildMember({ displayName: `Joined ${index}` }));
  const changes = [
    ...members,
    ...members.map((member) => ({ ...member, badges: ['company'] })),
    ...members.map((member, index) => ({ ...member, displayName: `Renamed ${index}` })),
    ...members.map((member, index) => ({ ...member, status: index % 2 ? 'deleted' : 'inactive' })),
  ];
  for (const batchChanges of chunk(changes, 50)) await commitMembers(batchChanges);
}

let viewer;
beforeEach(async () => {
  viewer = await createTestMember();
});

it('applies joins, renames, badge changes and deletions live', async () => {
  const device = await startDevice(viewer);
  const member = buildMember();

  for (const changes of [
    { displayName: 'Ada Joined' },
    { displayName: 'Ada Renamed' },
    { badges: ['admin'] },
  ]) {
    await commitMembers([{ ...member, ...changes }]);
    await waitUntil(() => expect(getEntries(device)[member.id]).toMatchObject(changes));
  }
  await commitMembers([{ id: member.id, status: 'deleted' }]);
  await waitUntil(() => expect(getEntries(device)[member.id]).toBeUndefined());
});

it('ends with exactly the server’s directory after 1,000 changes, offline, closed or online', async () => {
  const [offlineDevice, closedDevice, onlineDevice] = await Promise.all(
    range(3).map(() => startDevice(viewer)),
  );
  offlineDevice.setOnline(false);
  closedDevice.stopStore();
  await waitUntil(() => selectDirectory(offlineDevice.store.getState()).isStale);
  const entriesBefore = getEntries(offlineDevice);

  await commitThousandChanges();
  expect(getEntries(offlineDevice)).toEqual(entriesBefore);
  offlineDevice.setOnline(true);
  const restartedDevice = await startDevice(viewer, { storage: closedDevice.storage });

  const expectedEntries = await readServerEntries();
  for (const device of [offlineDevice, restartedDevice, onlineDevice]) {
    await waitUntil(() => expect(getEntries(device)).toEqual(expectedEntries));
  }
});

it('moves its cursor past an earlier burst of changes, so that no launch reads them again', async () => {
  const burstAt = Date.now() - HOUR_MS;
  const { docs } = await adminFirestore.collection('directoryShards').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ updatedAt: new Date(burstAt) })));

  const device = await startDevice(viewer);

  const { cursor } = JSON.parse(
    device.storage.entries.get(findStorageKey(device, 'directory/manifest')),
  );
  expect(cursor).toBeGreaterThan(burstAt + MINUTE_MS);
});

it('reconnects from its cursor, not from the start of its first listener', async () => {
  const device = await startDevice(viewer);
  const readStoredCursor = () =>
    JSON.parse(device.storage.entries.get(findStorageKey(device, 'directory/manifest'))).cursor;
  const issuedAt = new Date(Date.now() + HOUR_MS);
  jest
    .spyOn(device.services.firebase.auth.currentUser!, 'getIdTokenResult')
    .mockResolvedValue({ issuedAtTime: issuedAt.toISOString() } as never);
  device.setOnline(true);
  await waitUntil(() => readStoredCursor() === issuedAt.getTime());

  const readUsage = await startUsageMeter([viewer.id]);
  device.setOnline(true);
  await waitUntil(() => !selectDirectory(device.store.getState()).isStale);

  expect(await readUsage(['members'])).toMatchObject({ readCount: 2, lookupCount: 1 });
});

it('searches the cached directory after a restart without a connection', async () => {
  const { storage, stopStore } = await startDevice(viewer);
  stopStore();

  const device = await startTestStore(viewer, { storage, isOnline: false });
  await waitUntil(() => getShards(device) !== undefined);

  expect(selectMemberSearchIndex(device.store.getState()).search(viewer.displayName)).toMatchObject(
    [{ id: viewer.id }],
  );
});

it.each([
  ['missing', (entries, key) => entries.delete(key)],
  [
    'older than the cursor',
    (entries, key) => entries.set(key, '{"revision":"earlier","entries":{}}'),
  ],
])('reloads the shards if a cached one is %s', async (_corruption, corruptRow) => {
  const member = buildMember();
  await commitMembers([member]);
  // The listener must not be able to deliver this member.
  await adminFirestore
    .doc(`members/${member.id}`)
    .update({ updatedAt: new Date(member.createdAt) });
  const device = await startDevice(viewer);
  device.stopStore();

  corruptRow(
    device.storage.entries,
    findStorageKey(device, `directory/${getDirectoryShardIndex(member.id)}`),
  );
  const restartedDevice = await startDevice(viewer, { storage: device.storage });

  expect(getEntries(restartedDevice)[member.id]).toMatchObject({ displayName: member.displayName });
});

it('removes the directory from a suspended member’s device', async () => {
  const device = await startDevice(viewer);

  await adminFirestore.doc(`accounts/${viewer.id}`).update({ status: 'suspended' });

  await waitUntil(() => expect(findStorageKey(device, 'directory/0')).toBeNull());
  expect(getShards(device)).toBeUndefined();
});
