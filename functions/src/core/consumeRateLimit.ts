import { collections, HOUR_MS, RateLimitError, rateLimitSchema } from '@clubroom/domain';
import { parseDocument, toTimestamp } from './documents';
import type { FunctionsContext } from './FunctionsContext';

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
  const reference = firestore.doc(collections.rateLimits.getDocumentPath(key));
  await firestore.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const storedCounter = parseDocument(await transaction.get(reference), rateLimitSchema);
    const { count, expiresAt } =
      storedCounter && storedCounter.expiresAt > nowMs
        ? storedCounter
        : { count: 0, expiresAt: nowMs + HOUR_MS };
    if (count + amount > maxAmountPerHour) {
      throw new RateLimitError(expiresAt - nowMs, `maxAmountPerHour=${maxAmountPerHour}`);
    }
    transaction.set(reference, { count: count + amount, expiresAt: toTimestamp(expiresAt) });
  });
}
