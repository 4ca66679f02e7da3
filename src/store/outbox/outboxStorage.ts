import { DomainError, MINUTE_MS } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { draftsLoaded } from '../../reducers/drafts.reducer';
import {
  outboxEntrySaved,
  outboxEntrySchema,
  outboxRestored,
  selectIsOutboxRestored,
  selectUnreadableRecords,
  unreadableRecordsChanged,
  type OutboxEntry,
} from '../../reducers/outbox.reducer';
import { selectSession } from '../../reducers/session.reducer';
import type { AppListenerApi, AppThunk } from '../storeTypes';
import { clearSourceDraft, readDrafts, removeStoredSourceDraft } from './draftStorage';

const COLLECTION = 'outbox';
/** Holds an empty record for each unreadable entry that later entries were allowed to overtake. */
const QUARANTINE_COLLECTION = 'outboxQuarantine';
/** A read that keeps failing for this long is treated as permanent. */
const QUARANTINE_DELAY_MS = 2 * MINUTE_MS;

/**
 * Loads the stored entries. Rejects while a failed read may be transient, because delivering the
 * other entries would reorder them. After that the record is quarantined: it blocks nothing, and is
 * restored as failed if it becomes readable.
 */
export function restoreOutbox(memberId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { durableStorage }) => {
    const isRequired = (): boolean =>
      selectSession(getState()).memberId === memberId && !selectIsOutboxRestored(getState());
    if (!isRequired()) return;
    const ids = await durableStorage.listIds(memberId, COLLECTION);
    const quarantinedIds =
      ids.length > 0 ? await durableStorage.listIds(memberId, QUARANTINE_COLLECTION) : [];
    const reads = await Promise.allSettled(
      ids.map((id) => durableStorage.read(memberId, COLLECTION, id, outboxEntrySchema)),
    );
    if (!isRequired()) return;

    const records = reads.map((read) => (read.status === 'fulfilled' ? read.value : undefined));
    const previousRecords = selectUnreadableRecords(getState());
    const nowMs = performance.now();
    const unreadableRecords = ids
      .filter((_id, index) => records[index] === undefined)
      .map(
        (id) =>
          previousRecords.find((record) => record.id === id) ?? { id, firstFailedAtMs: nowMs },
      );
    dispatch(unreadableRecordsChanged(unreadableRecords));

    const blockingRecords = unreadableRecords.filter(
      ({ id }) => reads[ids.indexOf(id)]?.status === 'rejected' && !quarantinedIds.includes(id),
    );
    for (const { id, firstFailedAtMs } of blockingRecords) {
      if (nowMs - firstFailedAtMs < QUARANTINE_DELAY_MS)
        throw new DomainError('outbox_unreadable', `cannot read ${COLLECTION}/${id}`);
      await durableStorage.write(memberId, QUARANTINE_COLLECTION, id, {});
    }
    if (!isRequired()) return;

    const entries = compact(records).map((entry): OutboxEntry =>
      quarantinedIds.includes(entry.id)
        ? { ...entry, status: 'failed', errorCode: 'outbox_unreadable' }
        : entry,
    );
    for (const entry of entries) dispatch(clearSourceDraft(entry));
    dispatch(outboxRestored(entries));
  };
}

/** Call it after the record `id` has been queued again or removed, or it would be sent out of order. */
export function removeQuarantine(memberId: string, id: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { durableStorage }) =>
    durableStorage.remove(memberId, QUARANTINE_COLLECTION, id);
}

/** Removes the unreadable record `id`, which unblocks the outbox at once. */
export function discardUnreadableRecord(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { durableStorage }) =>
    durableStorage.runExclusively(async () => {
      const { memberId } = selectSession(getState());
      const records = selectUnreadableRecords(getState());
      if (memberId === null || !records.some((record) => record.id === id)) return;
      await durableStorage.remove(memberId, COLLECTION, id);
      dispatch(unreadableRecordsChanged(records.filter((record) => record.id !== id)));
      await dispatch(removeQuarantine(memberId, id));
      await Promise.allSettled([dispatch(restoreOutbox(memberId))]);
    });
}

/** Never rejects: the session waits for it, and delivery retries a failed read of the outbox. */
export function restoreDraftsAndOutbox(memberId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const drafts = await readDrafts(services, memberId);
    if (selectSession(getState()).memberId !== memberId) return;
    dispatch(draftsLoaded(drafts));
    await Promise.allSettled([dispatch(restoreOutbox(memberId))]);
  };
}

/**
 * Writes `entry` to the device, and only then shows it and clears the draft that it replaces.
 * `onShown` runs before React renders the entry, so its state changes share that render.
 */
export function saveEntry(entry: OutboxEntry, onShown?: () => void): AppThunk<Promise<void>> {
  return async (dispatch, getState, { durableStorage }) => {
    await durableStorage.write(entry.memberId, COLLECTION, entry.id, entry);
    if (selectSession(getState()).memberId !== entry.memberId) return;
    dispatch(outboxEntrySaved(entry));
    dispatch(clearSourceDraft(entry));
    onShown?.();
  };
}

/** Removes the source draft first, which would otherwise return at the next launch. */
export function removeStoredEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { durableStorage }) => {
    await dispatch(removeStoredSourceDraft(entry));
    await durableStorage.remove(entry.memberId, COLLECTION, entry.id);
  };
}

/**
 * Stores `entry` during its delivery. Discard holds the same lock and cancels `api`, so a discarded
 * entry is not stored again.
 */
export function savePreparedEntry(api: AppListenerApi, entry: OutboxEntry): Promise<void> {
  return api.pause(
    api.extra.durableStorage.runExclusively(async () => {
      api.throwIfCancelled();
      await api.dispatch(saveEntry(entry));
    }),
  );
}
