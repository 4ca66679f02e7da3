import {
  collections,
  deletionRequestSchema,
  DomainError,
  type DeletionRequest,
} from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { assertOrganizationAdminRemains } from '../admin/organizationAdmins';
import { readAccountAndMember } from '../admin/readAccountAndMember';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';

/** Returns the request of `memberId`, or null. Throws `deletion_started` if it is in progress. */
export async function readUnstartedDeletionRequest(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<DeletionRequest | null> {
  const snapshot = await transaction.get(
    firestore.doc(collections.deletionRequests.getDocumentPath(memberId)),
  );
  const request = parseDocument(snapshot, deletionRequestSchema);
  if (request?.startedAt) throw new DomainError('deletion_started', `memberId=${memberId}`);
  return request;
}

/** Stores the request of `memberId`. Repeating it changes `shouldDeleteContent`, not the due date. */
export async function requestDeletion(
  context: FunctionsContext,
  memberId: string,
  shouldDeleteContent: boolean,
): Promise<DeletionRequest> {
  const { firestore } = context;
  const nowMs = Date.now();
  const deletionRequestedAt = await firestore.runTransaction(async (transaction) => {
    const { account } = await readAccountAndMember(firestore, transaction, memberId);
    const storedRequest = await readUnstartedDeletionRequest(firestore, transaction, memberId);
    await assertOrganizationAdminRemains(firestore, transaction, [account]);
    const requestedAt = storedRequest?.deletionRequestedAt ?? nowMs;
    transaction.set(firestore.doc(collections.deletionRequests.getDocumentPath(memberId)), {
      deletionRequestedAt: toTimestamp(requestedAt),
      shouldDeleteContent,
      startedAt: null,
    });
    if (storedRequest === null) {
      enqueueNotification(context, transaction, {
        type: 'deletionRequested',
        parameters: {},
        audience: { type: 'organizationAdmins' },
        actorId: memberId,
        groupId: null,
      });
    }
    return requestedAt;
  });
  return { id: memberId, deletionRequestedAt, shouldDeleteContent, startedAt: null };
}

export function cancelDeletion({ firestore }: FunctionsContext, memberId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    await readUnstartedDeletionRequest(firestore, transaction, memberId);
    transaction.delete(firestore.doc(collections.deletionRequests.getDocumentPath(memberId)));
  });
}

export const getDeletionStatus: CallableHandler<'getDeletionStatus'> = async (
  { firestore },
  { input: { memberId } },
) => {
  const member = await firestore.doc(collections.members.getDocumentPath(memberId)).get();
  return { isDeleted: member.get('status') === 'deleted' };
};
