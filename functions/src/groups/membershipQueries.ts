import {
  collections,
  groupMembershipSchema,
  hasGroupRole,
  MAX_MEMBER_COUNT,
  type GroupMembership,
} from '@clubroom/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Nearly every account is active, so the first page almost always holds a match. */
const CANDIDATE_PAGE_SIZE = 10;

export function queryMemberships(
  { firestore }: Pick<FunctionsContext, 'firestore'>,
  groupId: string,
  status: GroupMembership['status'],
): Query {
  return firestore
    .collection(collections.groupMemberships.getPath())
    .where('groupId', '==', groupId)
    .where('status', '==', status);
}

/** Returns true if `groupId` has an active member other than `memberId`. `memberCount` may lag. */
export async function hasOtherMember(
  context: FunctionsContext,
  transaction: Transaction,
  groupId: string,
  memberId: string | null,
): Promise<boolean> {
  const { docs } = await transaction.get(queryMemberships(context, groupId, 'active').limit(2));
  return docs.some((membership) => membership.get('memberId') !== memberId);
}

/** Lists the moderators of `groupId`, then its ordinary members, each longest-standing first. */
export async function readAdminCandidateIds(
  context: FunctionsContext,
  groupId: string,
): Promise<string[]> {
  const results = await Promise.all(
    ['moderator', 'member'].map((role) =>
      queryMemberships(context, groupId, 'active')
        .where('role', '==', role)
        .orderBy('joinedAt')
        .limit(MAX_MEMBER_COUNT)
        .get(),
    ),
  );
  return results
    .flatMap(({ docs }) => parseDocuments(docs, groupMembershipSchema))
    .map(({ memberId }) => memberId);
}

interface CandidateFilter {
  groupId: string;
  role: GroupMembership['role'];
  excludedMemberIds: string[];
}

/**
 * Returns the longest-standing holder of `role` whose account is active, or null. The query only
 * proposes candidates; `transaction` verifies their accounts, and so locks no range of memberships.
 */
export async function findActiveMemberId(
  context: FunctionsContext,
  transaction: Transaction,
  { groupId, role, excludedMemberIds }: CandidateFilter,
): Promise<string | null> {
  let query = queryMemberships(context, groupId, 'active')
    .where('role', '==', role)
    .orderBy('joinedAt')
    .limit(CANDIDATE_PAGE_SIZE);
  for (;;) {
    const { docs } = await query.get();
    const candidateIds = parseDocuments(docs, groupMembershipSchema)
      .map(({ memberId }) => memberId)
      .filter((memberId) => !excludedMemberIds.includes(memberId));
    const match = (await readAccounts(context.firestore, transaction, candidateIds)).find(
      (account) => account.status === 'active' && hasGroupRole(account, groupId, role),
    );
    if (match || docs.length < CANDIDATE_PAGE_SIZE) return match?.id ?? null;
    query = query.startAfter(docs.at(-1));
  }
}
