import * as domain from '@clubroom/domain';
import { cloneDeepWith, omit, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod';
import { storedCodeSchema } from '../../../functions/src/auth/emailCodes';
import { storedChallengeSchema } from '../../../functions/src/auth/passkeys/challenges';
import { storedPasskeySchema } from '../../../functions/src/auth/passkeys/storedPasskeys';
import { rateLimitSchema } from '../../../functions/src/core/consumeRateLimit';
import { pendingUploadSchema } from '../../../functions/src/media/pendingUploads';
import { recipientSchema } from '../../../functions/src/push/deviceTokens';
import documentsByPath from '../../fixtures/v1/firestore.json';

/** By collection id, or by path where the documents of a collection differ. */
const SCHEMAS: Record<string, z.ZodType<object>> = {
  accounts: domain.accountSchema,
  auditEntries: domain.auditEntrySchema,
  blocks: domain.blockSchema,
  channels: domain.channelSchema,
  chatPrefs: domain.chatPrefSchema,
  comments: domain.commentSchema,
  deletionRequests: domain.deletionRequestSchema,
  deviceTokens: recipientSchema,
  directoryShards: domain.directoryShardSchema,
  events: domain.eventSchema,
  groupDeletions: z.object({}),
  groupMemberships: domain.groupMembershipSchema,
  groups: domain.groupSchema,
  members: domain.memberDocumentSchema,
  memberSettings: domain.memberSettingsSchema,
  messages: domain.messageSchema,
  organizationSettings: domain.organizationSettingsSchema,
  [domain.ROSTER_IMPORT_PROGRESS_PATH]: domain.rosterImportProgressSchema,
  participantStates: domain.participantStateSchema,
  passkeyChallenges: storedChallengeSchema,
  passkeys: storedPasskeySchema,
  pendingUploads: pendingUploadSchema,
  posts: domain.postSchema,
  rateLimits: rateLimitSchema,
  reactions: domain.reactionSchema,
  reports: domain.reportSchema,
  rosterEntries: domain.rosterEntrySchema,
  rsvps: domain.rsvpSchema,
  signInCodes: storedCodeSchema,
};

/** Stored fields that the code only writes or filters by. */
const UNPARSED_FIELDS: Record<string, string[]> = {
  blocks: ['createdAt'],
  deviceTokens: ['groupIds', 'updatedAt'],
  groupDeletions: ['createdAt'],
};

const documents = Object.entries<Record<string, unknown>>(documentsByPath).map(([path, data]) => {
  const [collectionId, id] = path.split('/').slice(-2);
  return { schemaKey: path in SCHEMAS ? path : collectionId, id, data };
});

const listDocuments = (key: string) => documents.filter(({ schemaKey }) => schemaKey === key);

function parseDocuments<T>(key: string, schema: z.ZodType<T>) {
  return listDocuments(key).map(({ id, data }) => schema.parse({ ...data, id }));
}

/** Returns the collection ids that the rules or the functions name. */
function readCollectionIds() {
  const functionsSource = readdirSync('functions/src', { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts'))
    .map((name) => readFileSync(`functions/src/${name}`, 'utf8'))
    .join('\n');
  return uniq([
    ...readFileSync('firestore.rules', 'utf8').match(/(?<=match \/)(?!databases)\w+/g)!,
    ...functionsSource.match(/(?<=\.collection\(')\w+|(?<=\.doc\(`)\w+(?=\/)/g)!,
  ]);
}

test('the fixture has every collection, and each has a schema', () => {
  const fixtureKeys = uniq(documents.map(({ schemaKey }) => schemaKey)).sort();
  expect(fixtureKeys).toEqual([...readCollectionIds(), domain.ROSTER_IMPORT_PROGRESS_PATH].sort());
  expect(fixtureKeys).toEqual(Object.keys(SCHEMAS).sort());
});

test.each(Object.entries(SCHEMAS))('%s of format version 1 parse without loss', (key, schema) => {
  const expectedDocuments = listDocuments(key).map(({ data }) =>
    cloneDeepWith(
      omit(data, UNPARSED_FIELDS[key] ?? []),
      (value) => domain.timestampSchema.safeParse(value).data,
    ),
  );
  expect(parseDocuments(key, schema)).toMatchObject(expectedDocuments);
});

test('the directory entries of format version 1 decode to their members', () => {
  const entries = parseDocuments('directoryShards', domain.directoryShardSchema)
    .flatMap((shard) => Object.entries(shard.entries))
    .map(([id, encodedEntry]) => domain.decodeDirectoryEntry(id, encodedEntry));
  const members = parseDocuments('members', domain.memberDocumentSchema);

  expect(entries).toHaveLength(members.filter(({ status }) => status !== 'deleted').length);
  for (const entry of entries) {
    expect(members.find(({ id }) => id === entry.id)).toMatchObject({
      ...omit(entry, ['isJoinYearOnly']),
      joinedAt: expect.closeTo(entry.joinedAt, -1),
    });
  }
  expect(entries.filter(({ isJoinYearOnly }) => isJoinYearOnly)).toMatchObject([
    { displayName: 'Søren Sample' },
  ]);
});
