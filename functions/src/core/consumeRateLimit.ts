import { randomUUID } from 'node:crypto';
import { collections, HOUR_MS, RateLimitError, rateLimitSchema } from '@clubroom/domain';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from './documents';
import type { FunctionsContext } from './FunctionsContext';

/** `consumeRateLimit` as the last read of `transaction`. Returns `retryAfterMs`, or null if allowed. */
export async function reserveRateLimit(
  firestore: Firestore,
  transaction: Transaction,
  { key, maxAmountPerHour, amount }: { key: string; maxAmountPerHour: number; amount: number },
): Promise<number | null> {
  const reference = firestore.doc(collections.rateLimits.getDocumentPath(key));
  const storedCounter = parseDocument(await transaction.get(reference), rateLimitSchema);
  const nowMs = Date.now();
  const { count, expiresAt } =
    storedCounter && storedCounter.expiresAt > nowMs
      ? storedCounter
      : { count: 0, expiresAt: nowMs + HOUR_MS };
  if (count + amount > maxAmountPerHour) return expiresAt - nowMs;
  transaction.set(reference, { count: count + amount, expiresAt: toTimestamp(expiresAt) });
  return null;
}

/**
 * Adds `amount` to `key`, the id of a `rateLimits` document, or throws `RateLimitError` if the sum
 * would exceed `maxAmountPerHour`. The hour starts at the first use.
 */
export async function consumeRateLimit(
  { firestore }: FunctionsContext,
  key: string,
  maxAmountPerHour: number,
  amount = 1,
): Promise<void> {
  const retryAfterMs = await firestore.runTransaction((transaction) =>
    reserveRateLimit(firestore, transaction, { key, maxAmountPerHour, amount }),
  );
  if (retryAfterMs !== null) {
    throw new RateLimitError(retryAfterMs, `maxAmountPerHour=${maxAmountPerHour}`);
  }
}

/**
 * For a `key` that many callers use at once, whose writes to one counter would abort each other.
 * Each use is a document of its own, and the limit applies per clock hour.
 */
export async function consumeSharedRateLimit(
  { firestore }: FunctionsContext,
  key: string,
  maxCountPerHour: number,
  nowMs = Date.now(),
): Promise<void> {
  const expiresAt = nowMs - (nowMs % HOUR_MS) + HOUR_MS;
  const idPrefix = `${key}_${expiresAt}_`;
  const counters = firestore.collection(collections.rateLimits.getPath());
  await counters.doc(idPrefix + randomUUID()).set({ count: 1, expiresAt: toTimestamp(expiresAt) });
  const uses = counters.orderBy(FieldPath.documentId()).startAt(idPrefix).endAt(`${idPrefix}~`);
  const { count } = (
    await uses
      .limit(maxCountPerHour + 1)
      .count()
      .get()
  ).data();
  if (count > maxCountPerHour) {
    throw new RateLimitError(expiresAt - nowMs, `maxCountPerHour=${maxCountPerHour}`);
  }
}
