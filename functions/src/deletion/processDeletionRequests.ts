import { collections, countRemainingDeletionDays, deletionRequestSchema } from '@clubroom/domain';
import { partition } from 'es-toolkit';
import { notifyOrganizationAdmins } from '../admin/organizationAdmins';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteMember, isDeletionDue } from './deleteMember';

function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Reminds the admins of pending requests, and completes those that are due or were interrupted. */
export async function processDeletionRequests(context: FunctionsContext): Promise<void> {
  const nowMs = Date.now();
  const { docs } = await context.firestore
    .collection(collections.deletionRequests.getPath())
    .orderBy('deletionRequestedAt')
    .get();
  const [dueRequests, pendingRequests] = partition(
    parseDocuments(docs, deletionRequestSchema),
    (request) => request.startedAt !== null || isDeletionDue(request, nowMs),
  );

  const [oldestRequest] = pendingRequests;
  if (oldestRequest) {
    const dayCount = countRemainingDeletionDays(oldestRequest, nowMs);
    await notifyOrganizationAdmins(context, 'deletionRequests', {
      title: `${formatQuantity(pendingRequests.length, 'deletion request')} waiting`,
      body: `The next one is due in ${formatQuantity(dayCount, 'day')}.`,
    });
  }

  const errors: unknown[] = [];
  for (const { id } of dueRequests) {
    await deleteMember(context, null, id).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${dueRequests.length} deletions failed`);
  }
}
