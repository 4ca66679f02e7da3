import { collections, HOUR_MS, type InboxEntry } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { deleteDocumentsByField } from '../../../functions/src/collections/deleteDocuments';
import {
  deleteInboxEntries,
  removeInboxActor,
} from '../../../functions/src/notifications/inboxDeletions';
import { inboxApi } from '../../../src/api/inbox.api';
import { enqueueOperation } from '../../../src/store/outbox/outboxActions';
import { buildInboxEntry } from '../../builders/inboxEntry';
import {
  adminFirestore,
  createTestMember,
  functionsContext,
  startUsageMeter,
  writeDocuments,
} from '../../support/admin';
import { openLiveQuery } from '../../support/openLiveQuery';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const { getInboxEntries, getUnreadInboxEntries } = inboxApi.endpoints;

async function openInbox(...parameters: Parameters<typeof startTestStore>) {
  const readUsage = await startUsageMeter([parameters[0].id]);
  const device = await startTestStore(...parameters);
  const bell = await openLiveQuery(device.store, getUnreadInboxEntries);
  const list = await openLiveQuery(device.store, getInboxEntries);
  return { ...device, bell, list, readUsage };
}

/** Stores the entries, newest first, and caches them on a device. Returns the function that restarts it. */
async function cacheEntries(overrides: Partial<InboxEntry>[]) {
  const member = await createTestMember();
  const entries = overrides.map((fields, index) =>
    buildInboxEntry({
      memberId: member.id,
      createdAt: Date.now() - (index + 1) * HOUR_MS,
      ...fields,
    }),
  );
  await writeDocuments(
    entries.map((entry) => [
      collections.inboxEntries.getDocumentPath(entry.id),
      { ...entry, createdAt: new Date(entry.createdAt), updatedAt: new Date(entry.createdAt) },
    ]),
  );
  const { storage, stopStore, flushListeners } = await openInbox(member);
  await waitUntil(() => entries.every(({ id }) => [...storage.entries].join().includes(id)));
  stopStore();
  await flushListeners();
  return () => openInbox(member, { storage });
}

test('a restart reads no entry again, and a read mark reaches the bell and the list', async () => {
  const restartDevice = await cacheEntries([{}, {}, { isRead: true }]);
  const { store, bell, list, readUsage } = await restartDevice();
  expect(await readUsage(['inboxEntries'])).toMatchObject({ readCount: 2, lookupCount: 1 });
  const [{ id: entryId, createdAt }] = bell.getState().value;

  await store.dispatch(
    enqueueOperation({
      type: 'markInboxRead',
      payload: { entryId, createdAt, includesOlder: false },
    }),
  );

  await bell.waitForState({ value: [{ isRead: false }] });
  await list.waitForState({ value: { items: [true, false, true].map((isRead) => ({ isRead })) } });
});

test.each<[string, (id: string) => Promise<void>]>([
  ['content', (id) => deleteInboxEntries(adminFirestore, id)],
  ['only actor', (id) => removeInboxActor(adminFirestore, id)],
  [
    'group',
    (id) => deleteDocumentsByField(functionsContext, collections.inboxEntries, 'groupId', id),
  ],
])(
  'an entry that is deleted with its %s while the app is closed leaves the device',
  async (_name, deleteEntry) => {
    const id = randomUUID();
    const restartDevice = await cacheEntries([
      { contentPaths: [id], actorIds: [id], groupId: id },
      {},
    ]);

    await deleteEntry(id);

    const { bell, list, storage } = await restartDevice();
    await bell.waitForState({ value: [{ groupId: null }] });
    await list.waitForState({ value: { items: [{ groupId: null }] } });
    await waitUntil(() => ![...storage.entries].join().includes(id));
  },
);

test('an actor who is removed while the app is closed leaves a grouped entry', async () => {
  const actorIds = [randomUUID(), randomUUID()];
  const restartDevice = await cacheEntries([{ actorIds }]);

  await removeInboxActor(adminFirestore, actorIds[0]);

  const { bell } = await restartDevice();
  await bell.waitForState({ value: [{ actorIds: actorIds.slice(1) }] });
});
