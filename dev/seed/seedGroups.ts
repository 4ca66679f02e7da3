import { randomUUID } from 'node:crypto';
import { collections, DAY_MS, HOUR_MS, type AuditEntry } from '@clubroom/domain';
import { difference, partition, takeRight, zipObject } from 'es-toolkit';
import { toTimestamp } from '../../functions/src/core/documents';
import { storeSampleCover } from '../media/samples/storeSamples';
import { TEST_LOGIN_IDS, TEST_LOGINS } from '../testLogins/testLogins';
import { SAMPLE_GROUPS, type SampleGroup } from './sampleGroups';
import type { SeededGroup } from './SeedData';
import { createTestGroup } from './testGroups';
import type { TestMember } from './testMembers';
import { writeDocuments, type DocumentEntry } from './writeDocuments';

const GROUP_AGE_MS = 1030 * DAY_MS;
/** Below 1, so that joins become more frequent and the overview's chart shows some. */
const JOIN_CURVE_EXPONENT = 0.25;
const MIN_CANDIDATE_AGE_MS = 130 * DAY_MS;
const MEMBER_OFFSET_PER_GROUP = 3;

function createAuditEntry(entry: Omit<AuditEntry, 'id' | 'updatedAt'>): DocumentEntry {
  const createdAt = toTimestamp(entry.createdAt);
  return [
    collections.auditEntries.getDocumentPath(randomUUID()),
    { ...entry, createdAt, updatedAt: createdAt },
  ];
}

async function seedGroup(
  {
    adminLogins,
    memberLogins,
    memberCount,
    requestAnswers = [],
    banCount = 0,
    adminTitle = '',
    moderatorTitles = [],
    coverScene,
    ...details
  }: SampleGroup,
  logins: TestMember[],
  candidates: TestMember[],
): Promise<SeededGroup> {
  const participants = [
    ...[...adminLogins, ...memberLogins].flatMap((name) =>
      logins.filter(({ id }) => id === TEST_LOGINS[name].id),
    ),
    ...candidates,
  ].slice(0, memberCount);
  const admins = participants.splice(
    adminLogins.length > 0 ? 0 : memberLogins.length,
    adminLogins.length || 1,
  );
  const createdAt = Date.now() - GROUP_AGE_MS;
  const createdBy = TEST_LOGINS.organizationAdmin.id;
  const getJoinedAt = (index: number): number =>
    createdAt + GROUP_AGE_MS * (index / memberCount) ** JOIN_CURVE_EXPONENT;
  const requests = candidates
    .slice(memberCount, memberCount + requestAnswers.length)
    .map(({ id }, index) => ({
      memberId: id,
      status: 'pending' as const,
      answers: details.joinQuestions?.map((question, questionIndex) => ({
        question,
        answer: requestAnswers[index]?.[questionIndex] ?? '',
      })),
      hasAcceptedRules: details.rules !== undefined,
      joinedAt: Date.now() - (requestAnswers.length - index) ** 3 * HOUR_MS,
    }));
  const bans = takeRight(candidates, banCount).map(({ id }) => ({
    memberId: id,
    status: 'banned' as const,
    joinedAt: Date.now() - 12 * DAY_MS,
  }));
  const moderators = takeRight(participants, moderatorTitles.length);
  await createTestGroup({
    ...details,
    ...(coverScene && {
      cover: await storeSampleCover(createdBy, coverScene),
      coverUploaderId: createdBy,
    }),
    createdAt,
    createdBy,
    admins,
    moderators,
    members: difference(participants, moderators),
    titlesByMemberId: zipObject(
      [...admins, ...moderators].map(({ id }) => id),
      [...admins.map(() => adminTitle), ...moderatorTitles],
    ),
    getJoinedAt,
    inactiveMemberships: [...requests, ...bans],
  });

  const groupId = details.id;
  const joinAction = (
    { public: 'member_joined', request: 'request_approved', hidden: 'member_added' } as const
  )[details.visibility];
  await writeDocuments([
    createAuditEntry({
      groupId,
      actorId: createdBy,
      action: 'group_created',
      targetId: null,
      createdAt,
    }),
    ...participants.map(({ id }, index) =>
      createAuditEntry({
        groupId,
        actorId: joinAction === 'member_joined' ? id : (admins[0]?.id ?? null),
        action: joinAction,
        targetId: id,
        createdAt: getJoinedAt(admins.length + index),
      }),
    ),
    ...requests.map(({ memberId, joinedAt }) =>
      createAuditEntry({
        groupId,
        actorId: memberId,
        action: 'request_sent',
        targetId: memberId,
        createdAt: joinedAt,
      }),
    ),
  ]);
  return { ...details, memberIds: [...admins, ...participants].map(({ id }) => id) };
}

export async function seedGroups(members: TestMember[]): Promise<SeededGroup[]> {
  const [logins, others] = partition(members, ({ id }) => TEST_LOGIN_IDS.includes(id));
  const latestJoinMs = Date.now() - MIN_CANDIDATE_AGE_MS;
  const candidates = others.filter(
    ({ status, joinedAt }) => status === 'active' && joinedAt < latestJoinMs,
  );
  const groups: SeededGroup[] = [];
  for (const [index, sample] of Object.values(SAMPLE_GROUPS).entries()) {
    groups.push(await seedGroup(sample, logins, candidates.slice(index * MEMBER_OFFSET_PER_GROUP)));
  }
  return groups;
}
