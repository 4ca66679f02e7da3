import { collections, serviceStatusSchema } from '@clubroom/domain';
import { error as logError } from 'firebase-functions/logger';
import { parseDocument, toTimestamp } from './documents';
import type { FunctionsContext } from './FunctionsContext';

export interface ScheduledJob {
  /** The job runs until it has succeeded once in each interval. Intervals start at the epoch. */
  intervalMs: number;
  /** Shifts the intervals, as from midnight UTC to a time of day. */
  offsetMs?: number;
  /** Must be idempotent: after a failure or a timeout, the next invocation runs it again. */
  run: (context: FunctionsContext) => Promise<void>;
}

export function getIntervalStart(
  { intervalMs, offsetMs = 0 }: Omit<ScheduledJob, 'run'>,
  nowMs: number,
): number {
  return nowMs - ((nowMs - offsetMs) % intervalMs);
}

async function runJobIfDue(
  context: FunctionsContext,
  name: string,
  job: ScheduledJob,
  nowMs: number,
): Promise<void> {
  const reference = context.firestore.doc(collections.serviceStatuses.getDocumentPath(name));
  const status = parseDocument(await reference.get(), serviceStatusSchema);
  if ((status?.succeededAt ?? 0) >= getIntervalStart(job, nowMs)) return;
  try {
    await job.run(context);
    await reference.set({ succeededAt: toTimestamp(nowMs) }, { merge: true });
  } catch (error) {
    logError(`scheduled job failed: name=${name}`, error);
    await reference.set({ failedAt: toTimestamp(nowMs) }, { merge: true });
  }
}

/** Runs the `jobs` that are due at `nowMs` concurrently, so that none delays or fails another. */
export async function runDueJobs(
  context: FunctionsContext,
  jobs: Record<string, ScheduledJob>,
  nowMs: number,
): Promise<void> {
  await Promise.all(
    Object.entries(jobs).map(([name, job]) => runJobIfDue(context, name, job, nowMs)),
  );
}
