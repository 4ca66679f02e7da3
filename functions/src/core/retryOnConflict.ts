import { randomInt, retry } from 'es-toolkit';
import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

const MAX_RETRY_COUNT = 20;
const RETRY_JITTER_STEP_MS = 25;

const conflictErrorSchema = z.object({
  code: z.literal([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  ]),
});

export function isConflictError(error: unknown): boolean {
  return conflictErrorSchema.safeParse(error).success;
}

/** Repeats `readAndWrite` while a concurrent write invalidates its precondition. */
export function retryOnConflict<TResult>(readAndWrite: () => Promise<TResult>): Promise<TResult> {
  return retry(readAndWrite, {
    retries: MAX_RETRY_COUNT,
    delay: (attemptIndex) => randomInt((attemptIndex + 1) * RETRY_JITTER_STEP_MS),
    shouldRetry: isConflictError,
  });
}
