import { draftsLoaded } from '../../reducers/drafts.reducer';
import {
  outboxEntrySaved,
  outboxEntrySchema,
  outboxRestored,
  selectIsOutboxRestored,
  type OutboxEntry,
} from '../../reducers/outbox.reducer';
import { selectSession } from '../../reducers/session.reducer';
import type { AppThunk } from '../storeTypes';
import { clearSourceDraft, readDrafts, removeStoredSourceDraft } from './draftStorage';

const COLLECTION = 'outbox';

/** Loads all stored entries or rejects, because delivering only some of them would reorder them. */
export function restoreOutbox(memberId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { durableStorage }) => {
    const isRequired = (): boolean =>
      selectSession(getState()).memberId === memberId && !selectIsOutboxRestored(getState());
    if (!isRequired()) return;
    const records = await durableStorage.readAll(memberId, COLLECTION, outboxEntrySchema);
    if (!isRequired()) return;
    const entries = Object.values(records);
    for (const entry of entries) dispatch(clearSourceDraft(entry));
    dispatch(outboxRestored(entries));
  };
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

/** Writes `entry` to the device, and only then shows it and clears the draft that it replaces. */
export function saveEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState, { durableStorage }) => {
    await durableStorage.write(entry.memberId, COLLECTION, entry.id, entry);
    if (selectSession(getState()).memberId !== entry.memberId) return;
    dispatch(outboxEntrySaved(entry));
    dispatch(clearSourceDraft(entry));
  };
}

/** Removes the source draft first, which would otherwise return at the next launch. */
export function removeStoredEntry(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { durableStorage }) => {
    await dispatch(removeStoredSourceDraft(entry));
    await durableStorage.remove(entry.memberId, COLLECTION, entry.id);
  };
}
