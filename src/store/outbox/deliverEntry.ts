import { DomainError, type ErrorCode } from '@clubroom/domain';
import { createAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isTransientError, toAppError } from '../../api/core/toAppError';
import { withTimeout } from '../../api/core/withTimeout';
import { readWriteStatus } from '../../api/network.api';
import {
  isOperationApplied,
  prepareOperation,
  writeOperation,
} from '../../api/operations/operations';
import type { RootState } from '../../reducers';
import { selectIsOnline } from '../../reducers/connectivity.reducer';
import {
  outboxEntrySaved,
  outboxPauseChanged,
  type OutboxEntry,
} from '../../reducers/outbox.reducer';
import { selectIsUpdateRequired } from '../../reducers/publicSettings.reducer';
import { selectAccount } from '../../reducers/session.reducer';
import { refreshPublicSettings } from '../publicSettings';
import { retryUntilResolved } from '../retryWithBackoff';
import type { AppListenerApi } from '../storeTypes';
import { removeStoredEntry, saveEntry, savePreparedEntry } from './outboxStorage';
import { uploadAttachments } from './uploadAttachments';

const RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'rate_limited',
  'storage_full',
  'too_many_uploads',
  'unauthenticated',
  'upload_failed',
];

export const outboxRequestTimedOut = createAction('outbox/requestTimedOut');

/** Waits for `request` without sending it again, so that the SDK never holds two copies. */
async function waitForResponse(api: AppListenerApi, request: Promise<void>): Promise<void> {
  const response = Promise.allSettled([request]);
  while (!(await api.pause(withTimeout(response).catch(() => null))))
    api.dispatch(outboxRequestTimedOut());
  return request;
}

/**
 * Returns false if writing has not been paused since `startedAtMs` (`performance.now()`), and
 * otherwise true once the pause is over. Rejects for a suspended account or a revoked session.
 */
async function waitForWritingPause(api: AppListenerApi, startedAtMs: number): Promise<boolean> {
  const { serverTimeMs, writingPausedUntil } = await api.pause(readWriteStatus(api.extra));
  const remainingMs = (writingPausedUntil ?? 0) - serverTimeMs;
  if (remainingMs < startedAtMs - performance.now()) return false;
  api.dispatch(outboxPauseChanged(Date.now() + remainingMs));
  await api.condition(
    (_action, state, previousState) =>
      selectAccount(state) !== selectAccount(previousState) &&
      selectAccount(state)?.writingPausedUntil !== writingPausedUntil,
    Math.max(remainingMs, 0),
  );
  api.dispatch(outboxPauseChanged(null));
  return true;
}

function selectCanDeliver(state: RootState): boolean {
  return selectIsOnline(state) && !selectIsUpdateRequired(state);
}

/** Returns null for an acknowledgement, or the code of a rejection. Rejects with a transient error. */
async function sendEntry(api: AppListenerApi, entry: OutboxEntry): Promise<ErrorCode | null> {
  try {
    const operation = await api.pause(prepareOperation(api.extra, entry.operation, entry.memberId));
    if (!isEqual(operation, entry.operation)) await savePreparedEntry(api, { ...entry, operation });
    const uploadedOperation = await uploadAttachments(api, { ...entry, operation });
    const request = writeOperation(api.extra.firebase.firestore, uploadedOperation, entry.memberId);
    await waitForResponse(api, request);
    return null;
  } catch (cause) {
    api.throwIfCancelled();
    const error = toAppError(cause);
    if (isTransientError(error) || RETRYABLE_ERROR_CODES.includes(error.code)) throw cause;
    return error.code;
  }
}

/** Returns `queuedEntry` as sent or failed. Rejects if a later attempt may have another result. */
async function attemptDelivery(
  api: AppListenerApi,
  queuedEntry: OutboxEntry,
): Promise<OutboxEntry> {
  // Preparing an operation replaces its entry.
  const getEntry = (): OutboxEntry => api.getState().outbox.entities[queuedEntry.id] ?? queuedEntry;
  for (;;) {
    if (!selectCanDeliver(api.getState()))
      await api.condition((_action, state) => selectCanDeliver(state));
    const startedAtMs = performance.now();
    // Whoever held the device in a revoked session may have queued it, so the member decides.
    const isSessionRevoked =
      queuedEntry.sessionsValidAfter !== selectAccount(api.getState())?.sessionsValidAfter;
    const errorCode = isSessionRevoked ? 'unauthenticated' : await sendEntry(api, getEntry());
    const entry = getEntry();
    const { firestore } = api.extra.firebase;
    const isSent =
      errorCode === null ||
      (await api.pause(isOperationApplied(firestore, entry.operation, entry.memberId)));
    if (isSent) return { ...entry, status: 'sent' };
    if (errorCode === 'permission_denied' && (await waitForWritingPause(api, startedAtMs)))
      continue;
    // The rules of a newer server may deny what this version of the app writes.
    await api.pause(api.dispatch(refreshPublicSettings()));
    if (!selectIsUpdateRequired(api.getState())) return { ...entry, status: 'failed', errorCode };
  }
}

/**
 * Resolves once the server's result for `queuedEntry` has been stored on the device. If the next
 * entry started earlier, a restart could repeat this one after it, and so undo it.
 */
export async function deliverEntry(api: AppListenerApi, queuedEntry: OutboxEntry): Promise<void> {
  const entry = await retryUntilResolved(api, () =>
    attemptDelivery(api, queuedEntry).catch((error: unknown) => {
      if (error instanceof DomainError && error.code === 'timeout')
        api.dispatch(outboxRequestTimedOut());
      throw error;
    }),
  );
  if (entry.status === 'sent') api.dispatch(outboxEntrySaved(entry));
  const recordResult = entry.status === 'sent' ? removeStoredEntry : saveEntry;
  await retryUntilResolved(api, () => api.dispatch(recordResult(entry)));
}
