import {
  adminMailingSchema,
  collections,
  mailDeliverySchema,
  MINUTE_MS,
  rosterEntrySchema,
  type MailDelivery,
  type Mailing,
  type MailStatus,
  type RosterEntry,
} from '@clubroom/domain';
import { mapValues } from 'es-toolkit';
import {
  FieldValue,
  type DocumentData,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../core/documents';
import type { MailAttempt } from './attemptDeliveries';
import { mailingCatalog } from './mailingCatalog';

const FIRST_DEFERRAL_MS = 10 * MINUTE_MS;
/** The delay doubles each time, so an address counts as refused after about 3.5 days. */
const MAX_DEFERRAL_COUNT = 9;

type DeliveryState = Pick<MailDelivery, 'status' | 'deferralCount' | 'nextAttemptAt'>;

function getNextState({ deferralCount }: MailDelivery, { outcome }: MailAttempt): DeliveryState {
  // An outage moves the mail to the end of the queue, in case the mail itself is the cause.
  if (outcome === 'outage') return { status: 'pending', deferralCount, nextAttemptAt: Date.now() };
  if (outcome === 'deferred' && deferralCount < MAX_DEFERRAL_COUNT) {
    const nextAttemptAt = Date.now() + FIRST_DEFERRAL_MS * 2 ** deferralCount;
    return { status: 'pending', deferralCount: deferralCount + 1, nextAttemptAt };
  }
  return {
    status: outcome === 'deferred' ? 'refused' : outcome,
    deferralCount,
    nextAttemptAt: null,
  };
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
    const entryUpdate = {
      ...createRefusalUpdate(mailing, entry, state.status),
      ...mailingCatalog[mailing.type].createEntryUpdate?.(entry, state.status),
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
