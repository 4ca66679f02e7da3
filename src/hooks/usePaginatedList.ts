import type { SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { EMPTY_LIST_PAGE, type ListPage } from '../api/core/pagination/ListPage';
import { usePageLoader } from './usePageLoader';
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
  const subscription = useSubscription(endpoint, argument);
  const loadOlder = usePageLoader(subscription.queryId, 'older');
  const loadNewer = usePageLoader(subscription.queryId, 'newer');

  return useMemo(() => {
    const page = subscription.value;
    return {
      ...subscription,
      ...(page ?? EMPTY_LIST_PAGE),
      loadOlder,
      loadNewer,
      value: page?.items,
    };
  }, [subscription, loadOlder, loadNewer]);
}
