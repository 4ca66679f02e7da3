import type { SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { PageDirection } from '../api/core/LiveController';
import { EMPTY_LIST_PAGE, type ListPage } from '../api/core/pagination/ListItem';
import { loadListPage } from '../store/liveQueries';
import { useAppDispatch } from './useAppStore';
import { useSubscription, type LiveEndpointHooks, type Subscription } from './useSubscription';

/** `value` equals `items`, but is undefined until the first page is known. */
export interface PaginatedList<TItem> extends Subscription<TItem[]>, ListPage<TItem> {
  loadOlder: () => void;
  loadNewer: () => void;
}

export function usePaginatedList<TItem, TArgument>(
  endpoint: LiveEndpointHooks<ListPage<TItem>, TArgument>,
  argument: NoInfer<TArgument> | SkipToken,
): PaginatedList<TItem> {
  const dispatch = useAppDispatch();
  const subscription = useSubscription(endpoint, argument);
  const { queryId } = subscription;

  const pageLoaders = useMemo(() => {
    const createPageLoader = (direction: PageDirection) => (): void => {
      if (queryId !== undefined) dispatch(loadListPage(queryId, direction));
    };
    return { loadOlder: createPageLoader('older'), loadNewer: createPageLoader('newer') };
  }, [dispatch, queryId]);

  return useMemo(() => {
    const page = subscription.value;
    return { ...subscription, ...(page ?? EMPTY_LIST_PAGE), ...pageLoaders, value: page?.items };
  }, [subscription, pageLoaders]);
}
