import { isMemberDeleted } from '../api/session.api';
import { selectSession } from '../reducers/session.reducer';
import { clearDurableData, deleteUnreferencedFiles, listPickedFileIds } from './clearDurableData';
import type { AppThunk } from './storeTypes';

/**
 * Removes the drafts and outboxes of deleted members. Firebase reports an account that was deleted
 * while the app was closed as an expired sign-in, which keeps them, so the server is asked.
 */
export function clearDeletedMembers(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const storedIds = await services.durableStorage.listMemberIds();
    const signedInId = selectSession(getState()).memberId;
    const signedOutIds = storedIds.filter((id) => id !== signedInId);
    if (signedInId !== null && signedOutIds.length === 0) return;
    // Listed before the calls, during which the signed-in member can create files that no record
    // refers to, such as a profile photo or the resized copy of a running upload.
    const pickedFileIds = await listPickedFileIds(services);
    // A deleted member who has sent everything has files, but no record.
    if (signedInId === null) await deleteUnreferencedFiles(services, null, pickedFileIds);
    for (const memberId of signedOutIds) {
      if (await isMemberDeleted(services, memberId))
        await clearDurableData(services, memberId, pickedFileIds);
    }
  };
}
