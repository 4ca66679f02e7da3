import { collections, type Account, type Member } from '@clubroom/domain';
import { chunk, pick } from 'es-toolkit';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { toTimestamp } from '../../functions/src/core/documents';
import { writeMembers } from '../../functions/src/members/writeMember';
import { adminAuth, adminFirestore } from '../emulators/adminContext';

const MEMBERS_PER_BATCH = 500;

/** An account with its profile. It can be passed wherever an `Account` is expected. */
export type TestMember = Account & Omit<Member, 'status' | 'updatedAt'>;

function buildTestMember(overrides: Partial<TestMember>): TestMember {
  const { id = randomUUID(), createdAt = overrides.joinedAt ?? Date.now() } = overrides;
  return {
    id,
    authId: id,
    email: `${id}@example.org`,
    status: 'active',
    endReason: null,
    movedAt: null,
    isOrganizationAdmin: false,
    groupIds: [],
    adminGroupIds: [],
    moderatorGroupIds: [],
    chatHistoryStarts: {},
    termsAcceptedAt: overrides.status === 'onboarding' ? null : createdAt,
    sessionsValidAfter: null,
    writingPausedUntil: null,
    groupPauses: {},
    sanctionNotices: [],
    displayName: `Member ${id.slice(0, 8)}`,
    photoUrl: null,
    bio: '',
    joinYear: null,
    isUnlisted: false,
    badges: overrides.isOrganizationAdmin ? ['admin'] : [],
    joinedAt: createdAt,
    createdAt,
    ...overrides,
  };
}

function writeAccount(batch: WriteBatch, member: TestMember): void {
  const { id, email, termsAcceptedAt } = member;
  batch.set(adminFirestore.doc(collections.accounts.getDocumentPath(id)), {
    ...pick(member, [
      'email',
      'status',
      'isOrganizationAdmin',
      'groupIds',
      'adminGroupIds',
      'moderatorGroupIds',
    ]),
    termsAcceptedAt: termsAcceptedAt === null ? null : toTimestamp(termsAcceptedAt),
  });
  batch.set(adminFirestore.doc(collections.rosterEntries.getDocumentPath(id)), {
    email,
    name: null,
    memberSince: null,
    membershipNumber: null,
    memberId: id,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Stores each member's auth user, account, roster entry and, after onboarding, profile. */
export async function createTestMembers(overrides: Partial<TestMember>[]): Promise<TestMember[]> {
  const members = overrides.map(buildTestMember);
  for (const batchMembers of chunk(members, MEMBERS_PER_BATCH)) {
    const batch = adminFirestore.batch();
    for (const member of batchMembers) writeAccount(batch, member);
    writeMembers(
      adminFirestore,
      batch,
      batchMembers
        .filter(({ status }) => status !== 'onboarding')
        .map((member) => ({
          ...member,
          status: member.status === 'active' ? 'active' : 'inactive',
        })),
    );
    const users = batchMembers.map(({ id, email }) => ({ uid: id, email, emailVerified: true }));
    const [{ errors }] = await Promise.all([adminAuth.importUsers(users), batch.commit()]);
    if (errors[0]) throw new Error(`importUsers failed: ${errors[0].error.message}`);
  }
  return members;
}

export async function createTestMember(overrides: Partial<TestMember> = {}): Promise<TestMember> {
  const member = buildTestMember(overrides);
  await createTestMembers([member]);
  return member;
}
