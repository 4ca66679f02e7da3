import * as domain from '@clubroom/domain';
import { difference, findKey, groupBy, omit } from 'es-toolkit';
import {
  decodeDocuments,
  FORMAT_FIXTURES,
  NEWEST_FIXTURE,
  type FormatFixture,
} from '../../fixtures/formatFixtures';

/** Stored fields that are not read through the collection's schema. */
const UNPARSED_FIELDS: Record<string, string[]> = {
  blocks: ['createdAt'],
  events: ['aggregatedAt'],
  groups: ['aggregatedAt'],
  inboxEntries: ['parameters'],
  messages: ['aggregatedAt'],
  pollVotes: ['votedAt'],
  posts: ['aggregatedAt', 'sharedKinds'],
};

function getCollectionName(path: string) {
  const name =
    findKey(domain.collections, ({ getDocumentPath }) => getDocumentPath() === path) ??
    findKey(domain.collections, (collection) => domain.isDocumentOf(collection, path));
  if (name === undefined) throw new Error(`no collection declares the path ${path}`);
  return name;
}

function groupDocuments(fixture: FormatFixture) {
  const documents = decodeDocuments(fixture, (timestamp) =>
    domain.timestampSchema.parse(timestamp),
  );
  return groupBy(documents, ([path]) => getCollectionName(path));
}

test('the newest fixture has a document of every declared collection', () => {
  const storedNames = Object.keys(groupDocuments(NEWEST_FIXTURE));
  expect(difference(Object.keys(domain.collections), storedNames)).toEqual([]);
});

describe.each(FORMAT_FIXTURES)('format version $version', (fixture) => {
  const documentsByName = groupDocuments(fixture);

  function parseDocuments(name: string) {
    return documentsByName[name].map(([path, data]) =>
      domain.collections[name].schema.parse({ ...data, id: path.split('/').at(-1) }),
    );
  }

  test.each(Object.keys(documentsByName))('%s parse without loss', (name) => {
    expect(parseDocuments(name)).toMatchObject(
      documentsByName[name].map(([, data]) => omit(data, UNPARSED_FIELDS[name] ?? [])),
    );
  });

  test('the directory entries decode to their members', () => {
    const entries = parseDocuments('directoryShards')
      .flatMap((shard) => Object.entries(shard.entries))
      .map(([id, encodedEntry]) => domain.decodeDirectoryEntry(id, encodedEntry));
    const members = parseDocuments('members');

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
});
