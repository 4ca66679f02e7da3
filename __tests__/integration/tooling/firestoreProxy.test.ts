import { collections } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { disableNetwork, doc, onSnapshot } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember } from '../../support/rules';
import { triggerlessContext } from '../../support/triggerlessContext';
import { waitUntil } from '../../support/waitUntil';

const adminFirestore = triggerlessContext.firestore;

/** The rules allow a listener on a missing shard. */
const createShardPath = () => collections.fieldShards.getDocumentPath(randomUUID(), '0');

test('new document listeners receive the commits that run concurrently with them', async () => {
  const { firestore } = await createRulesMember();
  for (const roundIndex of range(20)) {
    const paths = range(3).map(createShardPath);
    const pendingPaths = new Set(paths);
    const unsubscribers = paths.map((path) =>
      onSnapshot(
        doc(firestore, path),
        (snapshot) => snapshot.exists() && pendingPaths.delete(path),
      ),
    );
    await Promise.all(paths.map((path) => adminFirestore.doc(path).set({ roundIndex })));
    await waitUntil(() => expect([...pendingPaths]).toEqual([]));
    for (const unsubscribe of unsubscribers) unsubscribe();
    await Promise.all(paths.map((path) => adminFirestore.doc(path).delete()));
  }
});

test('a commit succeeds after a client that the rules now deny has closed its stream', async () => {
  const path = createShardPath();
  const { id, firestore } = await createRulesMember();
  await new Promise((resolve, reject) => onSnapshot(doc(firestore, path), resolve, reject));
  await disableNetwork(firestore);
  await adminFirestore.doc(collections.accounts.getDocumentPath(id)).delete();

  await expect(adminFirestore.doc(path).delete()).resolves.toHaveProperty('writeTime');
});
