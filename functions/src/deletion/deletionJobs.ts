import {
  collections,
  countRemainingDeletionDays,
  deletionRequestSchema,
  DomainError,
  type DeletionRequest,
} from '@clubroom/domain';
import { partition } from 'es-toolkit';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendNotification } from '../notifications/notificationQueue';
import { deleteMember, isDeletionDue } from './deleteMember';

async function readRequests(
  context: FunctionsContext,
): Promise<Record<'dueRequests' | 'pendingRequests', DeletionRequest[]>> {
  const nowMs = Date.now();
  const { docs } = await context.firestore
    .collection(collections.deletionRequests.getPath())
    .orderBy('deletionRequestedAt')
    .get();
  const [dueRequests, pendingRequests] = partition(
    parseDocuments(docs, deletionRequestSchema),
    (request) => request.startedAt !== null || isDeletionDue(request, nowMs),
  );
  return { dueRequests, pendingRequests };
}

/** Reminds the organization admins of the requests that are not yet due. */
export async function sendDeletionReminder(context: FunctionsContext): Promise<void> {
  const { pendingRequests } = await readRequests(context);
  const [oldestRequest] = pendingRequests;
  if (oldestRequest) {
    const dayCount = countRemainingDeletionDays(oldestRequest, Date.now());
    await sendNotification(context, {
      type: 'deletionReminder',
      parameters: { requestCount: pendingRequests.length, dayCount },
      audience: { type: 'organizationAdmins' },
      actorId: null,
      groupId: null,
    });
  }
}

function isHandledByOtherRun(error: unknown): boolean {
  return error instanceof DomainError && ['deletion_started', 'not_found'].includes(error.code);
}

/** Completes the deletions that are due or were interrupted. */
export async function completeDueDeletions(context: FunctionsContext): Promise<void> {
  const { dueRequests } = await readRequests(context);
  const errors: unknown[] = [];
  for (const { id } of dueRequests) {
    await deleteMember(context, null, id).catch((error: unknown) => {
      if (!isHandledByOtherRun(error)) errors.push(error);
    });
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${dueRequests.length} deletions failed`);
  }
}
