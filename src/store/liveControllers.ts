import type { PageDirection } from '../api/core/LiveController';
import type { AppThunk } from './storeTypes';

/** Reopens the subscription or list `controllerId` if it has failed. */
export function retryLiveData(controllerId: string): AppThunk {
  return (_dispatch, _getState, { liveControllers }) => liveControllers.get(controllerId)?.retry();
}

export function loadListPage(controllerId: string, direction: PageDirection): AppThunk {
  return (_dispatch, _getState, { liveControllers }) =>
    liveControllers.get(controllerId)?.loadPage?.(direction);
}
