import { differenceBy } from 'es-toolkit/array/differenceBy';
import { getOperationContent } from '../../api/operations/operations';
import type { StoreServices } from '../../api/StoreServices';
import {
  draftChanged,
  draftSchema,
  draftStorageChanged,
  EMPTY_DRAFT,
  selectDraft,
  selectHasDraftStorageFailed,
  type Draft,
} from '../../reducers/drafts.reducer';
import type { OutboxEntry } from '../../reducers/outbox.reducer';
import { selectSession } from '../../reducers/session.reducer';
import type { AppThunk } from '../storeTypes';

const COLLECTION = 'drafts';

/** Returns the readable drafts by key. Never rejects: the session waits for the result. */
export async function readDrafts(
  { durableStorage }: StoreServices,
  memberId: string,
): Promise<Record<string, Draft>> {
  const drafts: Record<string, Draft> = {};
  const logFailure = (error: unknown): undefined => {
    console.warn(`Cannot read ${COLLECTION}: memberId=${memberId}`, error);
  };
  const readDraft = async (key: string): Promise<void> => {
    const draft = await durableStorage.read(memberId, COLLECTION, key, draftSchema);
    if (draft) drafts[key] = draft;
  };
  const keys = (await durableStorage.listIds(memberId, COLLECTION).catch(logFailure)) ?? [];
  await Promise.all(keys.map((key) => readDraft(key).catch(logFailure)));
  return drafts;
}

/** Writes the current draft of `key` to the device. A failure sets `hasStorageFailed`. */
export function saveDraft(key: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { durableStorage }) => {
    const { memberId } = selectSession(getState());
    if (memberId === null) return;
    const draft = selectDraft(getState(), key);
    const [{ status }] = await Promise.allSettled([
      draft.id === null
        ? durableStorage.remove(memberId, COLLECTION, key)
        : durableStorage.write(memberId, COLLECTION, key, draft),
    ]);
    const hasFailed = status === 'rejected';
    if (hasFailed !== selectHasDraftStorageFailed(getState()))
      dispatch(draftStorageChanged({ hasFailed }));
  };
}

/** Starts the draft of `key` with `text`, unless the member has already begun one. */
export function prefillDraft(key: string, text: string): AppThunk {
  return (dispatch, getState) => {
    if (selectDraft(getState(), key).id === null)
      dispatch(draftChanged({ key, changes: { text } }));
  };
}

function getUnsentText(draftText: string, sentText: string): string {
  const text = draftText.trimStart();
  if (sentText.startsWith(text)) return '';
  return text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : text;
}

/** Clears the draft that `entry` replaces. What was added to it since starts the next draft. */
export function clearSourceDraft({ sourceDraft, operation }: OutboxEntry): AppThunk {
  return (dispatch, getState) => {
    if (sourceDraft === undefined) return;
    const draft = selectDraft(getState(), sourceDraft.key);
    if (draft.id !== sourceDraft.id) return;
    const sentContent = getOperationContent(operation);
    const changes = {
      ...EMPTY_DRAFT,
      text: getUnsentText(draft.text, sentContent.text),
      attachments: differenceBy(draft.attachments, sentContent.attachments, ({ id }) => id),
    };
    dispatch(draftChanged({ key: sourceDraft.key, changes }));
  };
}

/** Ensures that the draft that `entry` replaces is not on the device. Rejects if storage fails. */
export function removeStoredSourceDraft({
  memberId,
  sourceDraft,
}: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, getState, { durableStorage }) => {
    if (sourceDraft === undefined) return;
    const { key, id } = sourceDraft;
    if ((await durableStorage.read(memberId, COLLECTION, key, draftSchema))?.id !== id) return;
    const removal = durableStorage.remove(memberId, COLLECTION, key);
    // The next draft of `key` may have been written since the read.
    if (selectDraft(getState(), key).id !== null) void dispatch(saveDraft(key));
    await removal;
  };
}
