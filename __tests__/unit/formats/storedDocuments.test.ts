import * as domain from '@clubroom/domain';
import { cloneDeepWith, omit, uniq } from 'es-toolkit';
import type { z } from 'zod';
import documentsByPath from '../../fixtures/v1/firestore.json';

const documents = Object.entries<Record<string, unknown>>(documentsByPath).map(([path, data]) => {
  const [collectionId, id] = path.split('/').slice(-2);
  return { collectionName: id === 'rosterImport' ? id : collectionId, id, data };
});

const listDocuments = (name: string) =>
  documents.filter(({ collectionName }) => collectionName === name);

function parseDocuments<T>(name: string, schema: z.ZodType<T>) {
  return listDocuments(name).map(({ id, data }) => schema.parse({ ...data, id }));
}

/** Stored fields that the code only writes. */
const UNPARSED_FIELDS: Record<string, string[]> = { blocks: ['createdAt'] };

const collectionNames = uniq(documents.map(({ collectionName }) => collectionName));

test.each(collectionNames)('%s of format version 1 parse without loss', (name) => {
  const expectedDocuments = listDocuments(name).map(({ data }) =>
    cloneDeepWith(
      omit(data, UNPARSED_FIELDS[name] ?? []),
      (value) => domain.timestampSchema.safeParse(value).data,
    ),
  );
  expect(parseDocuments(name, domain.collections[name].schema)).toMatchObject(expectedDocuments);
});

test('the directory entries of format version 1 decode to their members', () => {
  const entries = parseDocuments('directoryShards', domain.directoryShardSchema)
    .flatMap((shard) => Object.entries(shard.entries))
    .map(([id, encodedEntry]) => domain.decodeDirectoryEntry(id, encodedEntry));
  const members = parseDocuments('members', domain.memberDocumentSchema);

  expect(entries).toHaveLength(members.filter(({ status }) => status !== 'deleted').length);
  for (const entry of entries) {
    expect(members.find(({ id }) => id === entry.id)).toMatchObject({
      ...omit(entry, ['isJoinYearOnly', 'normalizedName']),
      joinedAt: expect.closeTo(entry.joinedAt, -1),
    });
  }
  expect(entries.filter(({ isJoinYearOnly }) => isJoinYearOnly)).toMatchObject([
    { displayName: 'Søren Sample' },
  ]);
});
