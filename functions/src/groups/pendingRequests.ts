import {
  collections,
  groupMembershipSchema,
  isGroupArchived,
  MAX_BULK_MEMBER_COUNT,
  type MembershipAction,
} from '@clubroom/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { runServerGroupTransaction, type GroupTransaction } from './groupTransaction';
import { queryMemberships } from './membershipQueries';
import { planMembershipChanges } from './planMembershipChanges';
import { writeMembershipChanges } from './writeMembershipChanges';

/** Returns the number of requests that it resolved. */
async function resolveRequestBatch(
  context: FunctionsContext,
  scope: GroupTransaction,
): Promise<number> {
  const { id, visibility } = scope.group;
  const isArchived = isGroupArchived(scope.group);
  if (visibility === 'request' && !isArchived) return 0;
  const planAction = (action: MembershipAction, requests: { memberId: string }[]) =>
    planMembershipChanges(
      context,
      scope,
      requests.map(({ memberId }) => ({ memberId, action })),
    );
  const { docs } = await queryMemberships(context, id, 'pending')
    .limit(MAX_BULK_MEMBER_COUNT)
    .get();
  const { accepted, rejected } = await planAction(
    visibility === 'public' && !isArchived ? 'approve' : 'decline',
    parseDocuments(docs, groupMembershipSchema),
  );
  const changes = [...accepted, ...(await planAction('decline', rejected)).accepted];
  await writeMembershipChanges(context, scope, changes);
  return changes.length;
}

/**
 * Approves the requests of a public group. Declines those of a hidden or archived group, and of
 * applicants who cannot join. Each batch follows the visibility that it reads. Idempotent.
 */
export async function resolvePendingRequests(
  context: FunctionsContext,
  groupId: string,
  actorId: string | null,
): Promise<void> {
  for (;;) {
    const resolvedCount = await runServerGroupTransaction(context, groupId, (scope) =>
      resolveRequestBatch(context, { ...scope, actorId }),
    );
    if (!resolvedCount) return;
  }
}

/** Completes every interrupted `resolvePendingRequests`, with two reads per group that has requests. */
export async function resumeRequestResolutions(context: FunctionsContext): Promise<void> {
  const firstQuery = context.firestore
    .collection(collections.groupMemberships.getPath())
    .where('status', '==', 'pending')
    .orderBy(FieldPath.documentId())
    .limit(1);
  let [request] = (await firstQuery.get()).docs;
  while (request) {
    const groupId = String(request.get('groupId'));
    await resolvePendingRequests(context, groupId, null);
    // A membership's id starts with its group's, and `~` sorts after every member id.
    [request] = (await firstQuery.startAfter(`${groupId}_~`).get()).docs;
  }
}
