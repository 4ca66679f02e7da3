import { collections, type Account, type Member } from '@clubroom/domain';
import { chunk, pick } from 'es-toolkit';
import { FieldValue, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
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
    groupJoinTimes: {},
    chatHistoryStarts: {},
    termsAcceptedAt: overrides.status === 'onboarding' ? null : createdAt,
    sessionsValidAfter: null,
    writingPausedUntil: null,
    groupPauses: {},
    sanctionNotices: [],
    deletionTimes: {},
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

function writeAccount(firestore: Firestore, batch: WriteBatch, member: TestMember): void {
  const { id, email, termsAcceptedAt } = member;
  batch.set(firestore.doc(collections.accounts.getDocumentPath(id)), {
    ...pick(member, [
      'email',
      'status',
      'isOrganizationAdmin',
      'groupIds',
      'adminGroupIds',
      'moderatorGroupIds',
    ]),
    termsAcceptedAt: termsAcceptedAt === null ? null : toTimestamp(termsAcceptedAt),
    accessChangedAt: FieldValue.serverTimestamp(),
  });
  batch.set(firestore.doc(collections.rosterEntries.getDocumentPath(id)), {
    email,
    name: null,
    memberSince: null,
    membershipNumber: null,
    memberId: id,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Stores each member's account, roster entry and, after onboarding, profile in one batch. */
export async function storeTestMembers(
  overrides: Partial<TestMember>[],
  firestore: Firestore,
): Promise<TestMember[]> {
  const members = overrides.map(buildTestMember);
  const batch = firestore.batch();
  for (const member of members) writeAccount(firestore, batch, member);
  writeMembers(
    firestore,
    batch,
    members
      .filter(({ status }) => status !== 'onboarding')
      .map((member) => ({
        ...member,
        status: member.status === 'active' ? 'active' : 'inactive',
      })),
  );
  await batch.commit();
  return members;
}

/** Stores each member's documents and auth user. */
export async function createTestMembers(overrides: Partial<TestMember>[]): Promise<TestMember[]> {
  const members = overrides.map(buildTestMember);
  for (const batchMembers of chunk(members, MEMBERS_PER_BATCH)) {
    const users = batchMembers.map(({ id, email }) => ({ uid: id, email, emailVerified: true }));
    const [{ errors }] = await Promise.all([
      adminAuth.importUsers(users),
      storeTestMembers(batchMembers, adminFirestore),
    ]);
    if (errors[0]) throw new Error(`importUsers failed: ${errors[0].error.message}`);
  }
  return members;
}

export async function createTestMember(overrides: Partial<TestMember> = {}): Promise<TestMember> {
  const member = buildTestMember(overrides);
  await createTestMembers([member]);
  return member;
}
