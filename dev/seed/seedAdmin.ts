import {
  collections,
  DAY_MS,
  getDirectChannelId,
  HOUR_MS,
  MINUTE_MS,
  serviceHealthSchema,
  type AuditAction,
  type AuditEntry,
} from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { updateChannel } from '../../functions/src/chats/updateChannel';
import { reportContent } from '../../functions/src/reports/reportContent';
import { adminFirestore, functionsContext } from '../emulators/adminContext';
import { storeSampleAttachments, storeSampleAvatar } from '../media/samples/storeSamples';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { buildMessage } from './buildMessage';
import type { SeedData } from './SeedData';
import { createTestMember, type TestMember } from './testMembers';
import { writeDocuments, type DocumentEntry } from './writeDocuments';
import { writeMessages } from './writeMessages';

const INVITED_NAMES = [
  'Abel Brandt',
  'Carmen Duarte',
  'Edith Walsh',
  'Hugo Marchand',
  'Ines Kovač',
  'Walter Finch',
];

function getPastDate(ageMs: number): Date {
  return new Date(Date.now() - ageMs);
}

function getSampleEmail(name: string): string {
  return `${name.split(' ', 1).join().toLowerCase()}@example.org`;
}

export function createSampleMember(
  displayName: string,
  overrides: Partial<TestMember> = {},
): Promise<TestMember> {
  const joinedAt = Date.now() - 400 * DAY_MS;
  return createTestMember({
    displayName,
    email: getSampleEmail(displayName),
    joinedAt,
    ...overrides,
  });
}

function createRosterEntries(members: TestMember[]): DocumentEntry[] {
  const entries = [
    ...sortBy(members, ['joinedAt']).map(({ id, email, displayName }) => ({
      email,
      name: displayName,
      memberId: id,
      memberSince: null,
    })),
    ...INVITED_NAMES.map((name, index) => ({
      email: getSampleEmail(name),
      name,
      memberId: null,
      memberSince: `${2010 + 3 * index}-04-15`,
    })),
  ];
  return entries.map((entry, index) => [
    collections.rosterEntries.getDocumentPath(entry.memberId ?? randomUUID()),
    { ...entry, membershipNumber: String(101 + index).padStart(5, '0'), updatedAt: new Date() },
  ]);
}

async function seedReports(author: TestMember, reporter: TestMember): Promise<void> {
  const message = buildMessage({
    channelId: getDirectChannelId(author.id, reporter.id),
    senderId: author.id,
    text: 'Members only: double your savings in 30 days. Send me your bank details today to reserve a place.',
    attachments: await storeSampleAttachments(author.id, [{ pdf: 'Prospectus' }]),
    createdAt: Date.now() - 6 * HOUR_MS,
  });
  await writeMessages([message]);
  await updateChannel(adminFirestore, message.channelId, Date.now());
  const inputs = [
    {
      documentPath: collections.messages.getDocumentPath(message.channelId, message.id),
      reason: 'spam',
      details: 'We have never met. Two friends got the same message.',
    },
    {
      documentPath: collections.members.getDocumentPath(author.id),
      reason: 'impersonation',
      details: 'He is not our treasurer.',
    },
  ] as const;
  for (const input of inputs)
    await reportContent(functionsContext, { input, caller: reporter, ipAddress: '' });
}

function createDeletionRequest(
  { id }: TestMember,
  ageDays: number,
  shouldDeleteContent: boolean,
): DocumentEntry {
  const deletionRequestedAt = getPastDate(ageDays * DAY_MS);
  return [
    collections.deletionRequests.getDocumentPath(id),
    { deletionRequestedAt, shouldDeleteContent, startedAt: null },
  ];
}

function createAuditEntry(
  action: AuditAction,
  targetId: string | null,
  ageDays: number,
  extraFields: Pick<AuditEntry, 'rosterEntryId'> = {},
): DocumentEntry {
  const createdAt = getPastDate(ageDays * DAY_MS);
  const actorId = TEST_LOGINS.organizationAdmin.id;
  return [
    collections.auditEntries.getDocumentPath(randomUUID()),
    { groupId: null, actorId, action, targetId, createdAt, updatedAt: createdAt, ...extraFields },
  ];
}

function createRemovedRosterEntry(name: string, ageDays: number): DocumentEntry[] {
  const rosterEntryId = randomUUID();
  return [
    [
      collections.removedRosterEntries.getDocumentPath(rosterEntryId),
      {
        name,
        email: getSampleEmail(name),
        memberId: null,
        removedAt: getPastDate(ageDays * DAY_MS),
      },
    ],
    createAuditEntry('roster_entry_removed', null, ageDays, { rosterEntryId }),
  ];
}

/** The emulator runs no schedule, so every job would otherwise be overdue. */
function createServiceStatuses(): DocumentEntry[] {
  return serviceHealthSchema.shape.name.options.map((name, index) => [
    collections.serviceStatuses.getDocumentPath(name),
    {
      succeededAt: getPastDate(index * MINUTE_MS),
      failedAt: name === 'push' ? getPastDate(2 * DAY_MS) : null,
    },
  ]);
}

export async function seedAdmin({ members }: SeedData): Promise<void> {
  const reportedId = randomUUID();
  const reportedMember = await createSampleMember('Victor Sterling', {
    id: reportedId,
    photoUrl: await storeSampleAvatar(reportedId, 5),
    bio: 'Official treasurer. Ask me about investments.',
  });
  const suspended = await createSampleMember('Barry Quill', { status: 'suspended' });
  const firstRequester = await createSampleMember('Paula Winter');
  const secondRequester = await createSampleMember('Jonas Hale');
  await seedReports(reportedMember, secondRequester);
  await writeDocuments([
    ...createRosterEntries([
      ...members,
      reportedMember,
      suspended,
      firstRequester,
      secondRequester,
    ]),
    ...createServiceStatuses(),
    createDeletionRequest(firstRequester, 26, false),
    createDeletionRequest(secondRequester, 3, true),
    createAuditEntry('roster_imported', null, 21),
    createAuditEntry('company_badge_assigned', TEST_LOGINS.company.id, 14),
    createAuditEntry('member_suspended', suspended.id, 4),
    ...createRemovedRosterEntry('Wilma Stroud', 2),
    createAuditEntry('sign_up_opened', null, 1),
  ]);
}
