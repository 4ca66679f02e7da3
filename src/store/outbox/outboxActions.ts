import { DomainError } from '@clubroom/domain';
import { once } from 'es-toolkit/function/once';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  getOperationContent,
  getOperationPath,
  isAwaitingUpload,
  type Operation,
} from '../../api/operations/operations';
import type { RootState } from '../../reducers';
import {
  draftSubmissionEnded,
  draftSubmissionStarted,
  selectDraft,
  selectSubmittedDrafts,
  type Draft,
} from '../../reducers/drafts.reducer';
import {
  outboxEntryRemoved,
  selectFailedEntries,
  selectOutboxEntries,
  type OutboxEntry,
} from '../../reducers/outbox.reducer';
import { selectAccount } from '../../reducers/session.reducer';
import { uploadRemoved } from '../../reducers/uploads.reducer';
import { discardUploads } from '../discardUploads';
import type { AppThunk } from '../storeTypes';
import { removeQuarantine, removeStoredEntry, restoreOutbox, saveEntry } from './outboxStorage';

type EntryFields = Pick<OutboxEntry, 'id' | 'memberId' | 'operation' | 'sourceDraft'>;

/** Runs `update` on the restored outbox, with no other member action in between. */
function updateOutbox(update: (memberId: string) => Promise<void>): AppThunk<Promise<void>> {
  return (dispatch, getState, { durableStorage }) =>
    durableStorage.runExclusively(async () => {
      const account = selectAccount(getState());
      if (account === null) throw new DomainError('unauthenticated', 'the outbox has no account');
      await dispatch(restoreOutbox(account.id));
      await update(account.id);
    });
}

function appendEntry(fields: EntryFields, onShown?: () => void): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const lastQueuedAt = selectOutboxEntries(getState()).at(-1)?.queuedAt ?? 0;
    const entry: OutboxEntry = {
      ...fields,
      queuedAt: Math.max(Date.now(), lastQueuedAt + 1),
      status: 'pending',
      errorCode: undefined,
      sessionsValidAfter: selectAccount(getState())?.sessionsValidAfter ?? null,
    };
    return dispatch(saveEntry(entry, onShown));
  };
}

function removeEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(removeStoredEntry(entry));
    dispatch(outboxEntryRemoved(entry.id));
    const { attachments } = getOperationContent(entry.operation);
    dispatch(discardUploads(attachments));
    for (const { id } of attachments) dispatch(uploadRemoved({ id }));
  };
}

/** Selects the failed entries whose retry would undo `operation`. One with typed text is kept. */
function selectSupersededEntries(state: RootState, operation: Operation): OutboxEntry[] {
  return selectFailedEntries(state).filter(
    ({ sourceDraft, memberId, operation: failedOperation }) =>
      sourceDraft === undefined &&
      failedOperation.type === operation.type &&
      getOperationPath(failedOperation, memberId) === getOperationPath(operation, memberId),
  );
}

/** Resolves once `operation` is stored on the device, from where it survives a restart. */
export function enqueueOperation(operation: Operation): AppThunk<Promise<void>> {
  return (dispatch, getState, { generateId }) =>
    dispatch(
      updateOutbox(async (memberId) => {
        for (const entry of selectSupersededEntries(getState(), operation))
          await dispatch(removeEntry(entry));
        await dispatch(appendEntry({ id: generateId(), memberId, operation }));
      }),
    );
}

/**
 * Moves the draft of `key` to the outbox, unless `createOperation` returns null. If storage fails,
 * it rejects and keeps the draft. `onQueued` runs before the entry's first render.
 */
export function submitDraft(
  key: string,
  createOperation: (draft: Draft) => Operation | null,
  onQueued?: () => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { generateId }) => {
    const draft = selectDraft(getState(), key);
    const operation = createOperation(draft);
    if (operation === null || key in selectSubmittedDrafts(getState())) return;
    const sourceDraft = { key, id: draft.id };
    const endSubmission = once(() => dispatch(draftSubmissionEnded(key)));
    const handleShown = (): void => {
      // `onQueued` may close an edit, whose draft cannot be discarded during its submission.
      endSubmission();
      onQueued?.();
    };
    const moveDraft = async (memberId: string): Promise<void> => {
      // An outbox that was unreadable at launch may already hold this draft.
      if (selectOutboxEntries(getState()).some((entry) => isEqual(entry.sourceDraft, sourceDraft)))
        return;
      await dispatch(
        appendEntry({ id: generateId(), memberId, operation, sourceDraft }, handleShown),
      );
    };
    dispatch(draftSubmissionStarted(key));
    await dispatch(updateOutbox(moveDraft)).finally(endSubmission);
  };
}

function updateEntry(
  entryId: string,
  isEligible: (entry: OutboxEntry) => boolean,
  update: (entry: OutboxEntry) => AppThunk<Promise<void>>,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      updateOutbox(async () => {
        const entry = selectOutboxEntries(getState()).find(({ id }) => id === entryId);
        if (entry === undefined || !isEligible(entry)) return;
        await dispatch(update(entry));
        if (entry.errorCode === 'outbox_unreadable')
          await dispatch(removeQuarantine(entry.memberId, entryId));
      }),
    );
}

/** Queues the failed entry `entryId` again, behind the entries that are already pending. */
export function retryEntry(entryId: string): AppThunk<Promise<void>> {
  return updateEntry(entryId, ({ status }) => status === 'failed', appendEntry);
}

/** Removes the entry `entryId` with its files, unless its write may be in flight. */
export function discardEntry(entryId: string): AppThunk<Promise<void>> {
  return updateEntry(
    entryId,
    ({ status, operation }) => status === 'failed' || isAwaitingUpload(operation),
    removeEntry,
  );
}
