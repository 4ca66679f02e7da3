import { DAY_MS, HOUR_MS } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { runDueJobs } from '../../../functions/src/core/runDueJobs';
import { adminFirestore, functionsContext } from '../../support/admin';

const MIDNIGHT_MS = Date.UTC(2026, 0, 10);

test('a job runs once in each interval, from its offset on', async () => {
  const run = jest.fn();
  const jobs = { [randomUUID()]: { intervalMs: DAY_MS, offsetMs: 9 * HOUR_MS, run } };
  const callCounts = [];
  for (const hour of [8, 8.9, 9, 23, 32.9, 33.1]) {
    await runDueJobs(functionsContext, jobs, MIDNIGHT_MS + hour * HOUR_MS);
    callCounts.push(run.mock.calls.length);
  }
  expect(callCounts).toEqual([1, 1, 2, 2, 2, 3]);
});

test('a failed job is recorded and runs again, and does not affect another', async () => {
  const failingName = randomUUID();
  const runFailingJob = jest.fn().mockRejectedValueOnce(new Error('job failure'));
  const runOtherJob = jest.fn();
  const jobs = {
    [failingName]: { intervalMs: DAY_MS, run: runFailingJob },
    [randomUUID()]: { intervalMs: DAY_MS, run: runOtherJob },
  };
  for (const hour of [1, 2, 3])
    await runDueJobs(functionsContext, jobs, MIDNIGHT_MS + hour * HOUR_MS);

  expect(runFailingJob).toHaveBeenCalledTimes(2);
  expect(runOtherJob).toHaveBeenCalledTimes(1);
  const status = await adminFirestore.doc(`serviceStatuses/${failingName}`).get();
  expect(status.get('failedAt').toMillis()).toBe(MIDNIGHT_MS + HOUR_MS);
  expect(status.get('succeededAt').toMillis()).toBe(MIDNIGHT_MS + 2 * HOUR_MS);
});
