import {
  collections,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  notificationSchema,
  queuedNotificationSchema,
  type NotificationRecord,
  type NotificationRequest,
} from '@clubroom/domain';
import { chunk, compact, uniq, without } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
} from 'firebase-admin/firestore';
import { parseDocument, toTimestamp, type AtomicWriter } from '../core/documents';
import { drainQuery } from '../core/drainQuery';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { PushOutcome } from '../push/deliverPush';
import { notificationCatalog } from './catalog';
import { deliverNotification } from './deliverNotification';

export const NOTIFICATION_LIFETIME_MS = 3 * DAY_MS;
/** Exceeds the timeout of every function that delivers, so two attempts never overlap. */
const LEASE_MS = 10 * MINUTE_MS;
/** Past this age, a notification is retried hourly instead of at every run of the schedule. */
const BACKOFF_AGE_MS = 2 * HOUR_MS;
/** Keeps a document at a third of Firestore's size limit. */
const MAX_DEVICES_PER_DOCUMENT = 5000;
const RETRY_CONCURRENCY = 10;
/** The remainder waits for the next run, so that the schedule's timeout interrupts no attempt. */
const MAX_RETRY_RUN_MS = 5 * MINUTE_MS;

type Context = Pick<FunctionsContext, 'firestore'>;

function getQueue({ firestore }: Context): CollectionReference {
  return firestore.collection(collections.queuedNotifications.getPath());
}

function createQueueDocument(notification: NotificationRecord): DocumentData {
  const { actorId, audience, excludedMemberIds = [] } = notification;
  const audienceIds = ('memberIds' in audience && audience.memberIds) || [];
  return {
    ...notificationSchema.parse(notification),
    excludedMemberIds,
    memberIds: uniq(compact([actorId, ...audienceIds, ...excludedMemberIds])),
    deviceIds: null,
    attemptCount: 0,
    nextAttemptAt: toTimestamp(Date.now()),
    expiresAt: toTimestamp(Date.now() + NOTIFICATION_LIFETIME_MS),
  };
}

/** Lists the documents for what `outcome` leaves to the next run of the schedule. */
function listRemainder(
  context: Context,
  document: DocumentData,
  outcome: PushOutcome,
): [DocumentReference, DocumentData][] {
  const queue = getQueue(context);
  switch (outcome.status) {
    case 'complete':
      return [];
    case 'rateLimited':
      return [[queue.doc(outcome.coalescingKey), document]];
    case 'failed':
      return chunk(outcome.deviceIds, MAX_DEVICES_PER_DOCUMENT).map((deviceIds) => [
        queue.doc(),
        { ...document, deviceIds },
      ]);
  }
}

/** Queues `notification` in the transaction of its cause, so both commit or neither does. */
export function enqueueNotification(
  context: Context,
  writer: AtomicWriter,
  notification: NotificationRequest,
): void {
  writer.create(getQueue(context).doc(), createQueueDocument(notification));
}

/**
 * Delivers `notification` now and queues only what remains. For triggers and scheduled jobs, which
 * run again after a crash. A callable uses `enqueueNotification`.
 */
export async function sendNotification(
  context: FunctionsContext,
  notification: NotificationRequest,
): Promise<void> {
  const document = { ...createQueueDocument(notification), attemptCount: 1 };
  const progress = { attemptCount: 0, deviceIds: null, queuedAt: null };
  const outcome = await deliverNotification(context, notification, progress);
  await Promise.all(
    listRemainder(context, document, outcome).map(([reference, data]) => reference.set(data)),
  );
}

/** Attempts the queued notification `notificationId`, unless another attempt holds its lease. */
export async function deliverQueuedNotification(
  context: FunctionsContext,
  notificationId: string,
): Promise<void> {
  const reference = getQueue(context).doc(notificationId);
  const queued = await context.firestore.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const snapshot = await transaction.get(reference);
    const stored = parseDocument(snapshot, queuedNotificationSchema);
    if (stored === null || stored.expiresAt <= nowMs) {
      if (snapshot.exists) transaction.delete(reference);
      return null;
    }
    if (stored.attemptCount > 0 && stored.nextAttemptAt > nowMs) return null;
    transaction.update(reference, {
      attemptCount: stored.attemptCount + 1,
      nextAttemptAt: toTimestamp(nowMs + LEASE_MS),
    });
    return stored;
  });
  if (queued === null) return;

  const { attemptCount, deviceIds } = queued;
  const queuedAt = queued.expiresAt - NOTIFICATION_LIFETIME_MS;
  const outcome = await deliverNotification(context, queued, { attemptCount, deviceIds, queuedAt });
  const ageMs = Date.now() - queuedAt;
  const document = {
    ...createQueueDocument(queued),
    attemptCount: attemptCount + 1,
    nextAttemptAt: toTimestamp(Date.now() + (ageMs > BACKOFF_AGE_MS ? HOUR_MS : 0)),
    expiresAt: toTimestamp(queued.expiresAt),
  };
  await context.firestore.runTransaction(async (transaction) => {
    const stored = parseDocument(await transaction.get(reference), queuedNotificationSchema);
    // A rate-limited notification may have replaced this one during the attempt.
    if (stored?.expiresAt !== queued.expiresAt) return;
    transaction.delete(reference);
    for (const [remainderReference, data] of listRemainder(context, document, outcome)) {
      transaction.set(remainderReference, data);
    }
  });
}

/** Attempts each notification that failed, was rate limited, or lost its trigger event or attempt. */
export async function retryNotifications(context: FunctionsContext): Promise<void> {
  const startMs = Date.now();
  // An attempt moves `nextAttemptAt` past `startMs`, which ends the match.
  const dueQuery = getQueue(context)
    .where('nextAttemptAt', '<', toTimestamp(startMs))
    .orderBy('nextAttemptAt')
    .select()
    .limit(RETRY_CONCURRENCY);
  const errors: unknown[] = [];
  while (Date.now() - startMs < MAX_RETRY_RUN_MS) {
    const { docs } = await dueQuery.get();
    if (docs.length === 0) break;
    await Promise.all(
      docs.map(({ id }) =>
        deliverQueuedNotification(context, id).catch((error: unknown) => errors.push(error)),
      ),
    );
  }
  if (errors.length > 0) throw errors[0];
}

/** Returns `notification` without `memberId`, or null if it is from or only for that member. */
function omitMember(notification: NotificationRecord, memberId: string): NotificationRecord | null {
  const { type, actorId, audience, excludedMemberIds = [] } = notification;
  if (actorId === memberId && !notificationCatalog[type].ignoresBlocks) return null;
  const memberIds =
    'memberIds' in audience && audience.memberIds && without(audience.memberIds, memberId);
  if (memberIds && memberIds.length === 0) return null;
  return {
    ...notification,
    actorId: actorId === memberId ? null : actorId,
    audience: { ...audience, ...(memberIds && { memberIds }) },
    excludedMemberIds: without(excludedMemberIds, memberId),
  };
}

/** Removes `memberId` from the queue, and keeps the other recipients' notifications. */
export function removeMemberFromQueue(context: Context, memberId: string): Promise<void> {
  const query = getQueue(context).where('memberIds', 'array-contains', memberId);
  return drainQuery(query, (batch, snapshot) => {
    const stored = parseDocument(snapshot, notificationSchema);
    const remainder = stored && omitMember(stored, memberId);
    if (remainder === null) return batch.delete(snapshot.ref);
    return batch.set(snapshot.ref, createQueueDocument(remainder), {
      mergeFields: ['actorId', 'audience', 'excludedMemberIds', 'memberIds'],
    });
  });
}
