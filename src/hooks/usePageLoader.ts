import { useCallback } from 'react';
import type { PageDirection } from '../api/core/LiveController';
import { loadListPage } from '../store/liveQueries';
import { useAppDispatch } from './useAppStore';

/** Returns a stable function that loads a page of the subscription `queryId`, once that is defined. */
export function usePageLoader(queryId: string | undefined, direction: PageDirection): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => {
    if (queryId !== undefined) dispatch(loadListPage(queryId, direction));
  }, [dispatch, queryId, direction]);
}
