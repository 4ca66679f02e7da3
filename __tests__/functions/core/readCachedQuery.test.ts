import { collections } from '@clubroom/domain';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { randomBytes, randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  MAX_BISECTED_DELETION_COUNT,
  MIN_CACHED_CHANGE_COUNT,
  readCachedQuery,
} from '../../../functions/src/core/readCachedQuery';
import {
  MAX_SHARD_ENTRY_COUNT,
  readCache,
  writeCache,
} from '../../../functions/src/core/queryCaches';
import { triggerlessContext } from '../../support/triggerlessContext';

const { firestore } = triggerlessContext;
const schema = z.object({ id: z.string(), value: z.number() });

beforeEach(() => {
  jest.spyOn(jest.requireActual('firebase-functions/logger'), 'warn').mockImplementation();
});

function createFixture() {
  const identity = { cacheKey: randomUUID(), groupId: null };
  const collection = firestore.collection(identity.cacheKey);
  const query = collection.where('isIncluded', '==', true);
  let clockMs = 1000;
  return {
    /** Null `fields` delete the documents. Without `changedAt`, the write is old enough to cache. */
    writeDocuments: async (ids: number[], fields: object | null = {}) => {
      const batch = firestore.batch();
      const defaults = { isIncluded: true, value: ++clockMs, changedAt: new Date(clockMs) };
      for (const reference of ids.map((id) => collection.doc(String(id)))) {
        if (fields === null) batch.delete(reference);
        else batch.set(reference, { ...defaults, ...fields });
      }
      await batch.commit();
    },
    readStoredCache: () => readCache(firestore, identity),
    expectCurrentResult: async () => {
      const result = await readCachedQuery({
        ...identity,
        query,
        changeTimeField: 'changedAt',
        schema,
      });
      const expected = (await query.get()).docs.flatMap(
        (snapshot) => schema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? [],
      );
      expect(sortBy(result, ['id'])).toEqual(expected);
    },
  };
}

test('concurrent calls return the result of the query after any sequence of writes', async () => {
  const writesArbitrary = fc.array(
    fc.record({
      ids: fc.uniqueArray(fc.nat(80), { minLength: 1, maxLength: 30, size: 'max' }),
      fields: fc.constantFrom({}, {}, null, { isIncluded: false }, { value: 'malformed' }),
      isRead: fc.boolean(),
    }),
    { minLength: 8, maxLength: 8 },
  );
  const property = fc.asyncProperty(writesArbitrary, async (writes) => {
    const { writeDocuments, expectCurrentResult } = createFixture();
    await writeDocuments(range(50));
    await expectCurrentResult();
    for (const { ids, fields, isRead } of writes) {
      await writeDocuments(ids, fields);
      if (isRead) await Promise.all([expectCurrentResult(), expectCurrentResult()]);
    }
    await expectCurrentResult();
  });

  await fc.assert(property, { seed: 24, numRuns: 4, endOnFailure: true });
});

test('the cache is rewritten after a deletion or enough changes', async () => {
  const { writeDocuments, expectCurrentResult, readStoredCache } = createFixture();
  const entryCounts = [];
  for (const [ids, fields] of [
    [range(1, MIN_CACHED_CHANGE_COUNT), {}],
    [[100], {}],
    [[101, 102], {}],
    [[1], null],
  ] as const) {
    await writeDocuments([...ids], fields);
    await expectCurrentResult();
    entryCounts.push((await readStoredCache()).entries.length);
  }

  expect(entryCounts).toEqual([
    0,
    MIN_CACHED_CHANGE_COUNT,
    MIN_CACHED_CHANGE_COUNT,
    MIN_CACHED_CHANGE_COUNT + 1,
  ]);
});

test('a write that commits after one with a later timestamp is not missed', async () => {
  const { writeDocuments, expectCurrentResult } = createFixture();
  await writeDocuments(range(MIN_CACHED_CHANGE_COUNT));
  const requestTime = Timestamp.fromMillis(Date.now() - 1);
  await writeDocuments([100], { changedAt: FieldValue.serverTimestamp() });
  await expectCurrentResult();

  await writeDocuments([0], { changedAt: requestTime });

  await expectCurrentResult();
});

test('a restored document, a mass deletion and a truncated shard each rebuild the cache', async () => {
  const { writeDocuments, expectCurrentResult, readStoredCache } = createFixture();
  const deletedIds = range(MAX_BISECTED_DELETION_COUNT + 1);
  await writeDocuments(range(deletedIds.length + MIN_CACHED_CHANGE_COUNT));
  await expectCurrentResult();

  await writeDocuments([1000], { changedAt: new Date(1) });
  await expectCurrentResult();
  await writeDocuments(deletedIds, null);
  await expectCurrentResult();
  const shard = firestore.doc(
    collections.queryCaches.getDocumentPath((await readStoredCache()).cacheKey, '0'),
  );
  await shard.update({ bytes: ((await shard.get()).get('bytes') as Buffer).subarray(0, 50) });
  await expectCurrentResult();

  expect((await readStoredCache()).entries).toHaveLength(MIN_CACHED_CHANGE_COUNT + 1);
});

function buildEntries(count: number, createData: () => unknown = () => null) {
  return range(count).map((index) => ({ id: String(index), changedAt: index, data: createData() }));
}

test('entries above the size limit of a document are split, and unused shards are deleted', async () => {
  const { readStoredCache } = createFixture();
  const entries = buildEntries(12, () => randomBytes(100_000).toString('base64'));

  await writeCache(firestore, await readStoredCache(), entries);
  const cache = await readStoredCache();
  await writeCache(firestore, cache, entries.slice(0, 1));

  expect(cache.entries).toEqual(entries);
  expect((await readStoredCache()).shardsByPath.size).toBe(1);
});

test('an interrupted write loses no entry, and a missing shard ends the entries', async () => {
  const { readStoredCache } = createFixture();
  const entries = buildEntries(2 * MAX_SHARD_ENTRY_COUNT + 100);
  await writeCache(firestore, await readStoredCache(), entries);
  const cache = await readStoredCache();
  const secondShard = firestore.doc([...cache.shardsByPath.keys()][1]);
  await secondShard.update({ updatedAt: FieldValue.serverTimestamp() });

  await expect(writeCache(firestore, cache, entries.slice(10))).rejects.toThrow();
  expect((await readStoredCache()).entries).toEqual(entries.slice(10));

  await secondShard.delete();
  expect((await readStoredCache()).entries).toHaveLength(MAX_SHARD_ENTRY_COUNT);
});
