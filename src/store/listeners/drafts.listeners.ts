import type { StoreServices } from '../../api/StoreServices';
import {
  draftChanged,
  draftSchema,
  draftStorageChanged,
  isDraftEmpty,
  selectDraft,
  selectHasDraftStorageFailed,
  type Draft,
} from '../../reducers/drafts.reducer';
import { selectSession } from '../../reducers/session.reducer';
import type { AppStartListening } from '../storeTypes';

const COLLECTION = 'drafts';

/** Never rejects: the session waits for the result. */
export function readDrafts(
  { durableStorage }: StoreServices,
  memberId: string,
): Promise<Record<string, Draft>> {
  return durableStorage.readAll(memberId, COLLECTION, draftSchema).catch((error: unknown) => {
    console.warn('Cannot list the stored drafts', error);
    return {};
  });
}

export function registerDraftListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: draftChanged,
    effect: async ({ payload: { key } }, api) => {
      const { durableStorage } = api.extra;
      const { memberId } = selectSession(api.getState());
      if (memberId === null) return;
      const draft = selectDraft(api.getState(), key);
      const [{ status }] = await Promise.allSettled([
        isDraftEmpty(draft)
          ? durableStorage.remove(memberId, COLLECTION, key)
          : durableStorage.write(memberId, COLLECTION, key, draft),
      ]);
      const hasFailed = status === 'rejected';
      if (hasFailed !== selectHasDraftStorageFailed(api.getState()))
        api.dispatch(draftStorageChanged({ hasFailed }));
    },
  });
}
