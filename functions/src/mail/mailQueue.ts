import { randomUUID } from 'node:crypto';
import {
  collections,
  DAY_MS,
  HOUR_MS,
  mailDeliverySchema,
  mailingSchema,
  mailQueueStateSchema,
  MINUTE_MS,
  SECOND_MS,
  type Mailing,
} from '@clubroom/domain';
import { delay, once, pickBy, sumBy, takeWhile } from 'es-toolkit';
import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { readBrand } from '../brand/readBrand';
import { parseDocument, parseDocuments, toTimestamp } from '../core/documents';
import type { FunctionsContext, MailLimits } from '../core/FunctionsContext';
import { attemptDeliveries, type MailAttempt } from './attemptDeliveries';
import { createDeliveries } from './createDeliveries';
import { mailingCatalog } from './mailingCatalog';
import { recordAttempts } from './recordAttempts';

/** Renewed for each batch. It exceeds the SMTP timeouts and the pause after a batch. */
export const MAIL_LEASE_MS = 5 * MINUTE_MS;
/** The remainder waits for the schedule, so that a function's timeout interrupts no batch. */
const MAX_RUN_MS = 7.5 * MINUTE_MS;
export const MAX_MAILS_IN_FLIGHT = 50;

interface BulkLimits {
  dailyCount: number;
  mailIntervalMs: number;
  /** One second's worth of mails. */
  batchSize: number;
}

interface MailBatch {
  mailing: Mailing;
  entryIds: string[];
}

/** Returns the share of `limits` that is not reserved for sign-in mail. */
function getBulkLimits({ dailyLimit, minuteLimit, reservedPercent }: MailLimits): BulkLimits {
  const getShare = (limit: number): number =>
    Math.max(1, Math.floor((limit * (100 - reservedPercent)) / 100));
  const mailIntervalMs = MINUTE_MS / getShare(minuteLimit);
  const batchSize = Math.min(Math.ceil(SECOND_MS / mailIntervalMs), MAX_MAILS_IN_FLIGHT);
  return { dailyCount: getShare(dailyLimit), mailIntervalMs, batchSize };
}

function getHourIndex(epochMs: number): number {
  return Math.floor(epochMs / HOUR_MS);
}

function getStateReference(firestore: Firestore): DocumentReference {
  return firestore.doc(collections.mailQueueState.getDocumentPath());
}

/**
 * Takes the lease and returns the next due deliveries, or releases it and returns null. It is one
 * transaction, so either the holder sees a new mailing or that mailing's trigger gets the lease.
 */
function claimBatch(
  firestore: Firestore,
  leaseId: string,
  { dailyCount, batchSize }: BulkLimits,
): Promise<MailBatch | null> {
  const reference = getStateReference(firestore);
  return firestore.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const state = mailQueueStateSchema.parse((await transaction.get(reference)).data() ?? {});
    if (state.lease && state.lease.id !== leaseId && state.lease.expiresAt > nowMs) return null;

    // Providers limit any 24 hours, not a calendar day.
    const firstHour = getHourIndex(nowMs - DAY_MS);
    const hourlyCounts = pickBy(state.hourlyCounts, (_count, hour) => Number(hour) >= firstHour);
    const remainingCount = dailyCount - sumBy(Object.values(hourlyCounts), (count = 0) => count);
    const pauseReason = remainingCount > 0 ? null : 'dailyLimit';
    const dueQuery = firestore
      .collection(collections.mailDeliveries.getPath())
      .where('nextAttemptAt', '<=', toTimestamp(nowMs))
      .orderBy('nextAttemptAt');
    const dueSnapshots = pauseReason
      ? []
      : (await transaction.get(dueQuery.limit(Math.min(batchSize, Math.ceil(remainingCount)))))
          .docs;
    const deliveries = parseDocuments(dueSnapshots, mailDeliverySchema);
    const mailingPath =
      deliveries[0] && collections.mailings.getDocumentPath(deliveries[0].mailingId);
    const mailing = mailingPath
      ? parseDocument(await transaction.get(firestore.doc(mailingPath)), mailingSchema)
      : null;

    const lease = mailing && { id: leaseId, expiresAt: toTimestamp(nowMs + MAIL_LEASE_MS) };
    transaction.set(reference, { lease, hourlyCounts, pauseReason });
    const batch = takeWhile(deliveries, ({ mailingId }) => mailingId === mailing?.id);
    return mailing && { mailing, entryIds: batch.map(({ entryId }) => entryId) };
  });
}

/** Stores `attempts`, and returns false if the run must end, in which case it releases the lease. */
function completeBatch(
  firestore: Firestore,
  mailing: Mailing,
  attempts: MailAttempt[],
  deadlineMs: number,
): Promise<boolean> {
  const hasOutage = attempts.some(({ outcome }) => outcome === 'outage');
  const shouldContinue = !hasOutage && Date.now() < deadlineMs;
  const stateUpdate = {
    hourlyCounts: {
      [getHourIndex(Date.now())]: FieldValue.increment(countSubmissions(mailing, attempts)),
    },
    pauseReason: hasOutage ? 'outage' : null,
    ...(!shouldContinue && { lease: null }),
  };
  return firestore.runTransaction(async (transaction) => {
    await recordAttempts(firestore, transaction, mailing, attempts);
    transaction.set(getStateReference(firestore), stateUpdate, { merge: true });
    return shouldContinue;
  });
}

/** Counts the `attempts` that a provider counts against its limits, and the codes that they cause. */
function countSubmissions({ type }: Mailing, attempts: MailAttempt[]): number {
  const submissions = attempts.filter(
    ({ outcome }) => outcome !== 'skipped' && outcome !== 'outage',
  );
  return submissions.length * (1 + (mailingCatalog[type].expectedCodeCount ?? 0));
}

/**
 * Lists the recipients of new mailings, and sends what the limits allow. Concurrent calls send
 * nothing twice. A crash repeats at most one batch, once its lease has expired.
 */
export async function sendQueuedMail(context: FunctionsContext): Promise<void> {
  const { firestore } = context;
  const deadlineMs = Date.now() + MAX_RUN_MS;
  const mailings = firestore.collection(collections.mailings.getPath());
  for (const { id } of (await mailings.where('isListed', '==', false).select().get()).docs) {
    await createDeliveries(firestore, id);
  }

  const limits = getBulkLimits(context.getConfig().mailLimits);
  const leaseId = randomUUID();
  const getBrand = once(() => readBrand(context));
  for (;;) {
    const batch = await claimBatch(firestore, leaseId, limits);
    if (batch === null) return;
    const { mailing, entryIds } = batch;
    const startMs = Date.now();
    const attempts = await attemptDeliveries(context, await getBrand(), mailing, entryIds);
    if (!(await completeBatch(firestore, mailing, attempts, deadlineMs))) return;
    const resumeMs = startMs + countSubmissions(mailing, attempts) * limits.mailIntervalMs;
    await delay(Math.max(0, resumeMs - Date.now()));
  }
}
