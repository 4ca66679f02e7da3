import { COLLECTION_DEFINITIONS, collections, isDocumentOf } from '@clubroom/domain';
import { difference, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod';

const collectionIds = COLLECTION_DEFINITIONS.map(({ id }) => id);

function listFieldNames(schema: z.core.$ZodType): string[] {
  if (schema instanceof z.ZodUnion) return uniq(schema.options.flatMap(listFieldNames));
  return schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
}

function findSourceFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name))
    .filter((name) => pattern.test(readFileSync(`${directory}/${name}`, 'utf8')));
}

test('builds the paths of collections, subcollections and composite ids', () => {
  expect(collections.posts.getPath()).toBe('posts');
  expect(collections.messages.getPath('c')).toBe('channels/c/messages');
  expect(collections.reactions.getDocumentPath('c', 'm', 'a')).toBe('channels/c/reactions/m_a');
  expect(collections.rsvps.triggerPattern).toBe('rsvps/{documentId}');
  expect(isDocumentOf(collections.messages, 'channels/c/messages/m')).toBe(true);
  expect(isDocumentOf(collections.channels, 'channels/c/messages/m')).toBe(false);
});

test('declares every collection of the rules and the indexes', () => {
  const usedIds = [
    ...readFileSync('firestore.rules', 'utf8').match(/(?<=match \/)(?!databases)\w+/g)!,
    ...readFileSync('firestore.indexes.json', 'utf8').match(/(?<="collectionGroup": ")\w+/g)!,
  ];
  expect(difference(usedIds, collectionIds)).toEqual([]);
});

test('the functions and the app reach a collection only through its declaration', () => {
  const adminLiteral = /(\.(doc|collection|collectionGroup)\(|\bdocument: )\s*['`]/;
  const clientLiteral = /\b(doc|collection|collectionGroup)\(\s*[\w.]+,\s*['`]/;
  expect(findSourceFiles('functions/src', adminLiteral)).toEqual([]);
  expect(findSourceFiles('src', clientLiteral)).toEqual([]);
});

test.each(COLLECTION_DEFINITIONS)(
  '$id declares its member, group and upload fields',
  (collection) => {
    const { schema, memberFields = {}, groupFields = {}, uploads, parentFields = {} } = collection;
    const listUndeclaredFields = (pattern: RegExp, declaredFields: readonly string[]) =>
      difference(listFieldNames(schema), declaredFields).filter((name) => pattern.test(name));
    const memberPattern = /(member|author|sender|actor|reporter|recipient|voter)Ids?$|edBy$/i;

    expect(listUndeclaredFields(memberPattern, Object.keys(memberFields))).toEqual([]);
    expect(listUndeclaredFields(/groupIds?$/i, Object.keys(groupFields))).toEqual([]);
    expect(
      listUndeclaredFields(/(?<!online)Urls?$|^(attachments|cover|logo)$/, uploads?.fields ?? []),
    ).toEqual([]);
    for (const collectionId of Object.keys(parentFields))
      expect(collectionIds).toContain(collectionId);
  },
);

test('the data export covers what a deletion removes, apart from secrets and evidence', () => {
  const withheldIds = COLLECTION_DEFINITIONS.filter(
    ({ memberFields = {}, dataExport }) =>
      !dataExport && Object.values(memberFields).some((policy) => policy !== 'keep'),
  ).map(({ id }) => id);
  expect(withheldIds.sort()).toEqual([
    'channels',
    'emailChanges',
    'groupReports',
    'participantStates',
    'passkeyChallenges',
    'pendingUploads',
    'queryCaches',
    'queuedNotifications',
    'revisions',
  ]);
});
