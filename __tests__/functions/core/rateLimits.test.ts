import { HOUR_MS, MINUTE_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  consumeRateLimit,
  consumeSharedRateLimit,
} from '../../../functions/src/core/consumeRateLimit';
import { triggerlessContext } from '../../support/triggerlessContext';

const NOW_MS = Date.parse('2027-01-07T10:48:00Z');

/** Returns the errors of `requestCount` concurrent requests. */
async function sendBurst(key: string, requestCount: number, maxCount: number, nowMs = NOW_MS) {
  const results = await Promise.allSettled(
    range(requestCount).map(() => consumeSharedRateLimit(triggerlessContext, key, maxCount, nowMs)),
  );
  return results.filter((result) => result.status === 'rejected').map(({ reason }) => reason);
}

test('a refused amount is not counted', async () => {
  const key = randomUUID();
  const consumeAmount = (amount: number) => consumeRateLimit(triggerlessContext, key, 100, amount);
  await consumeAmount(60);
  await expect(consumeAmount(41)).rejects.toMatchObject({ code: 'rate_limited' });
  await expect(consumeAmount(40)).resolves.toBeUndefined();
});

test('a shared limit admits a burst up to its count, and no more until the next hour', async () => {
  const key = randomUUID();
  expect(await sendBurst(key, 100, 100)).toEqual([]);
  const error = { code: 'rate_limited', retryAfterMs: 12 * MINUTE_MS };
  expect(await sendBurst(key, 2, 100)).toMatchObject([error, error]);
  expect(await sendBurst(randomUUID(), 1, 100)).toEqual([]);
  expect(await sendBurst(key, 1, 100, NOW_MS + HOUR_MS)).toEqual([]);
});

test('a burst cannot exceed a shared limit', async () => {
  expect((await sendBurst(randomUUID(), 30, 10)).length).toBeGreaterThanOrEqual(20);
});
