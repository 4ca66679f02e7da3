import {
  adminMailingSchema,
  collections,
  DAY_MS,
  HOUR_MS,
  mailDeliverySchema,
  MINUTE_MS,
  rosterEntrySchema,
  type MailDelivery,
  type Mailing,
  type MailStatus,
  type RosterEntry,
} from '@clubroom/domain';
import { mapValues, range } from 'es-toolkit';
import {
  FieldValue,
  type DocumentData,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../core/documents';
import type { MailAttempt } from './attemptDeliveries';
import { mailingCatalog } from './mailingCatalog';

/** After its last delay, a delivery counts as refused. */
const RETRY_DELAYS_MS = {
  refused: [],
  // About 3.5 days in all.
  deferred: range(9).map((index) => 10 * MINUTE_MS * 2 ** index),
  // The response may be an unrecognized hourly or daily quota error.
  contentRejected: [HOUR_MS, DAY_MS],
} satisfies Partial<Record<MailAttempt['outcome'], number[]>>;

type DeliveryState = Pick<MailDelivery, 'status' | 'deferralCount' | 'nextAttemptAt'>;

function getNextState({ deferralCount }: MailDelivery, { outcome }: MailAttempt): DeliveryState {
  // An outage moves the mail to the end of the queue, in case the mail itself is the cause.
  if (outcome === 'outage') return { status: 'pending', deferralCount, nextAttemptAt: Date.now() };
  if (outcome === 'sent' || outcome === 'skipped')
    return { status: outcome, deferralCount, nextAttemptAt: null };
  const delayMs = RETRY_DELAYS_MS[outcome][deferralCount];
  return delayMs === undefined
    ? { status: 'refused', deferralCount, nextAttemptAt: null }
    : { status: 'pending', deferralCount: deferralCount + 1, nextAttemptAt: Date.now() + delayMs };
}

/** A digest's refusal is not recorded, because admins must not learn its recipients. */
function createRefusalUpdate(
  mailing: Mailing,
  entry: RosterEntry,
  status: MailStatus,
): DocumentData | null {
  if (!adminMailingSchema.shape.type.safeParse(mailing.type).success) return null;
  if (status === 'refused') return { isAddressRefused: true };
  return status === 'sent' && entry.isAddressRefused
    ? { isAddressRefused: FieldValue.delete() }
    : null;
}

/** Updates the deliveries, their roster entries and the counts. It reads before it writes. */
export async function recordAttempts(
  firestore: Firestore,
  transaction: Transaction,
  mailing: Mailing,
  attempts: MailAttempt[],
): Promise<void> {
  const snapshots = await transaction.getAll(
    ...attempts.flatMap(({ entryId }) => [
      firestore.doc(collections.mailDeliveries.getDocumentPath(mailing.id, entryId)),
      firestore.doc(collections.rosterEntries.getDocumentPath(entryId)),
    ]),
  );
  const countChanges = mapValues(mailing.counts, () => 0);
  const updatedAt = FieldValue.serverTimestamp();
  for (const [index, attempt] of attempts.entries()) {
    const [deliverySnapshot, entrySnapshot] = snapshots.slice(2 * index, 2 * index + 2);
    const delivery = parseDocument(deliverySnapshot, mailDeliverySchema);
    if (!delivery || !deliverySnapshot || !entrySnapshot) continue;
    // A mail that was in flight when its mailing was stopped still counts as sent.
    if (delivery.status !== 'pending' && attempt.outcome !== 'sent') continue;

    const { nextAttemptAt, ...state } = getNextState(delivery, attempt);
    transaction.update(deliverySnapshot.ref, {
      ...state,
      nextAttemptAt: nextAttemptAt === null ? null : toTimestamp(nextAttemptAt),
      updatedAt,
    });
    countChanges[delivery.status] -= 1;
    countChanges[state.status] += 1;

    const entry = parseDocument(entrySnapshot, rosterEntrySchema);
    const isAddressChanged = attempt.email !== undefined && attempt.email !== entry?.email;
    if (!entry || isAddressChanged || state.status === 'pending') continue;
    // Rejected content says nothing about the address.
    const entryStatus = attempt.outcome === 'contentRejected' ? 'skipped' : state.status;
    const entryUpdate = {
      ...createRefusalUpdate(mailing, entry, entryStatus),
      ...mailingCatalog[mailing.type].createEntryUpdate?.(entry, entryStatus),
    };
    if (Object.keys(entryUpdate).length > 0)
      transaction.update(entrySnapshot.ref, { ...entryUpdate, updatedAt });
  }
  transaction.set(
    firestore.doc(collections.mailings.getDocumentPath(mailing.id)),
    { counts: mapValues(countChanges, (change) => FieldValue.increment(change)), updatedAt },
    { merge: true },
  );
}
