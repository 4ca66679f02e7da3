import { collections } from '@clubroom/domain';
import { range } from 'es-toolkit';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDoc,
  getDocs,
  onSnapshot,
  query,
  setDoc,
  where,
  type QuerySnapshot,
} from 'firebase/firestore';
import {
  adminFirestore,
  createTestMember,
  measureUsage,
  startUsageMeter,
  TOOLING_CALLER,
} from '../../support/admin';
import { createTestClient } from '../../support/client';
import { waitUntil } from '../../support/waitUntil';

const collectionPaths: string[] = [];

afterAll(() =>
  Promise.all(
    collectionPaths.map((path) => adminFirestore.recursiveDelete(adminFirestore.collection(path))),
  ),
);

/** Stores three documents that only a new member reads, in a collection without a trigger. */
async function createDocuments() {
  const member = await createTestMember();
  const { firestore } = await createTestClient(member);
  const path = `channels/dm_${member.id}_z/participantStates`;
  collectionPaths.push(path);
  const references = range(3).map(() => adminFirestore.collection(path).doc());
  await Promise.all(references.map((reference) => reference.set({ version: 1 })));
  return { member, firestore, path, references };
}

test('counts the documents, the minimum and the rule look-ups of single requests', async () => {
  const { member, firestore, path, references } = await createDocuments();
  const documents = collection(firestore, path);
  const settings = doc(firestore, collections.memberSettings.getDocumentPath(member.id));
  for (const [operation, readCount, writeCount] of [
    [() => getDocs(documents), 4, 0],
    [() => getDocs(query(documents, where('version', '==', 0))), 2, 0],
    [() => getDoc(doc(firestore, references[0].path)), 2, 0],
    [() => getCountFromServer(documents), 2, 0],
    [() => setDoc(settings, {}), 1, 1],
  ] as const) {
    const usage = await measureUsage([member.id], operation);
    expect(usage).toMatchObject({ readCount, lookupCount: 1, writeCount });
  }
});

test('counts the changed documents of a later result, and all of them after a reconnect', async () => {
  const { member, firestore, path, references } = await createDocuments();
  const readUsage = await startUsageMeter([member.id]);
  const snapshots: QuerySnapshot[] = [];
  const unsubscribe = onSnapshot(
    collection(firestore, path),
    { includeMetadataChanges: true },
    (snapshot) => snapshot.metadata.fromCache || snapshots.push(snapshot),
  );
  await waitUntil(() => snapshots.length === 1);
  await references[0].update({ version: 2 });
  await waitUntil(() => snapshots.length === 2);
  expect((await readUsage()).readCount).toBe(4 + 2);

  await disableNetwork(firestore);
  await enableNetwork(firestore);
  await waitUntil(() => snapshots.length === 3);
  expect((await readUsage()).readCount).toBe(4 + 2 + 4);
  unsubscribe();
});

test('counts the Admin SDK without rule look-ups', async () => {
  const { path, references } = await createDocuments();
  const documents = adminFirestore.collection(path);
  const usage = await measureUsage([TOOLING_CALLER], () =>
    adminFirestore.runTransaction(async (transaction) => {
      await transaction.get(documents);
      await transaction.get(documents.count());
      await transaction.getAll(references[0], documents.doc('missing'));
      transaction.update(references[0], { version: 2 }).delete(references[1]);
    }),
  );
  expect(usage).toMatchObject({ readCount: 3 + 1 + 2, lookupCount: 0, writeCount: 2 });
});
