import { without } from 'es-toolkit/array/without';
import { isMemberDeleted } from '../api/session.api';
import { selectSession } from '../reducers/session.reducer';
import type { AppThunk } from './storeTypes';

/**
 * Removes the drafts and outboxes of deleted members. Firebase reports an account that was deleted
 * while the app was closed as an expired sign-in, which keeps them, so the server is asked.
 */
export function clearDeletedMembers(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const { durableStorage, files } = services;
    const getSignedInId = (): string | null => selectSession(getState()).memberId;
    const storedIds = await durableStorage.listMemberIds();
    for (const memberId of storedIds.filter((id) => id !== getSignedInId())) {
      if (!(await isMemberDeleted(services, memberId))) continue;
      // Picked files are not kept per member. If another member has any, their sign-out clears all.
      const otherIds = without(await durableStorage.listMemberIds(), memberId);
      if (otherIds.length === 0) await files.clearPickedFiles();
      await durableStorage.clear(memberId);
    }
  };
}
