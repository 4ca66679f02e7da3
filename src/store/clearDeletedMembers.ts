import { isMemberDeleted } from '../api/session.api';
import { selectSession } from '../reducers/session.reducer';
import { clearDurableData } from './clearDurableData';
import type { AppThunk } from './storeTypes';

/**
 * Removes the drafts and outboxes of deleted members. Firebase reports an account that was deleted
 * while the app was closed as an expired sign-in, which keeps them, so the server is asked.
 */
export function clearDeletedMembers(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const storedIds = await services.durableStorage.listMemberIds();
    const signedOutIds = storedIds.filter((id) => id !== selectSession(getState()).memberId);
    if (signedOutIds.length === 0) return;
    // Listed before the calls, during which the signed-in member can create files that no record
    // refers to, such as a profile photo or the resized copy of a running upload.
    const pickedFileIds = await services.files.listPickedFileIds();
    for (const memberId of signedOutIds) {
      if (await isMemberDeleted(services, memberId))
        await clearDurableData(services, memberId, pickedFileIds);
    }
  };
}
