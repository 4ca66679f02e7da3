import { collections, DomainError, HOUR_MS, rateLimitSchema } from '@clubroom/domain';
import { parseDocument, toTimestamp } from './documents';
import type { FunctionsContext } from './FunctionsContext';

/**
 * Counts one use of `key`, the id of a `rateLimits` document, and throws `rate_limited` if it
 * exceeds `maxCountPerHour`. The hour starts at the first use.
 */
export async function consumeRateLimit(
  { firestore }: FunctionsContext,
  key: string,
  maxCountPerHour: number,
): Promise<void> {
  const reference = firestore.doc(collections.rateLimits.getDocumentPath(key));
  await firestore.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const storedCounter = parseDocument(await transaction.get(reference), rateLimitSchema);
    const { count, expiresAt } =
      storedCounter && storedCounter.expiresAt > nowMs
        ? storedCounter
        : { count: 0, expiresAt: nowMs + HOUR_MS };
    if (count >= maxCountPerHour) {
      throw new DomainError('rate_limited', `at most ${maxCountPerHour} requests an hour`);
    }
    transaction.set(reference, { count: count + 1, expiresAt: toTimestamp(expiresAt) });
  });
}
