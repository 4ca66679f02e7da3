import { compareCursors, type Cursor } from '@clubroom/domain';
import type { Firestore, Query } from 'firebase/firestore';
import type { z } from 'zod';
import type { MemberArgument } from '../StoreServices';
import { createLiveEndpoint, type LiveEndpoint } from './createLiveEndpoint';
import { EMPTY_LIST_PAGE, type ListItem, type ListPage } from './pagination/ListItem';
import { PaginatedListController } from './pagination/PaginatedListController';
import { refreshAccountOnDenial } from './refreshAccountOnDenial';

export interface ListArgument extends MemberArgument {
  /** Opens the list around this position, not at its newest item. An empty `id` means a time. */
  anchor?: Cursor | null;
}

interface ListDefinition<TItem, TArgument> {
  schema: z.ZodType<TItem>;
  pageSize: number;
  /** Filtered queries without order or limit. Their results are merged. */
  getSources: (firestore: Firestore, argument: TArgument) => Query[];
  /** The offline cache holds the newest `pageSize` items, newest first, under this key. */
  getCacheKey?: (argument: NoInfer<TArgument>) => string;
}

/** Defines a query for a live list that is ordered by `(createdAt, id)` and read in pages. */
export function createPaginatedList<TItem extends ListItem, TArgument extends ListArgument>({
  schema,
  pageSize,
  getSources,
  getCacheKey,
}: ListDefinition<TItem, TArgument>): LiveEndpoint<ListPage<TItem>, TArgument> {
  const cacheSchema = schema.array();
  return createLiveEndpoint<ListPage<TItem>, TArgument>({
    readCache: async ({ offlineCache }, argument) => {
      const { memberId, anchor } = argument;
      const items =
        getCacheKey && (await offlineCache.read(memberId, getCacheKey(argument), cacheSchema));
      if (items === undefined) return undefined;
      const hasOlder = items.length >= pageSize;
      const isAnchorMissing =
        anchor && hasOlder && items.every((item) => compareCursors(item, anchor) > 0);
      return isAnchorMissing ? undefined : { ...EMPTY_LIST_PAGE, items, hasOlder };
    },

    open: ({ firebase, offlineCache, liveControllers }, argument, cachedPage, publishState) =>
      new PaginatedListController({
        sources: getSources(firebase.firestore, argument),
        schema,
        pageSize,
        anchor: argument.anchor ?? null,
        cachedPage,
        publishState: (state) => {
          publishState(state);
          refreshAccountOnDenial(liveControllers, state.error);
        },
        storeItems: (items) => {
          const key = getCacheKey?.(argument);
          if (key === undefined) return;
          if (items === null) void offlineCache.remove(argument.memberId, key);
          else void offlineCache.write(argument.memberId, key, items.slice(0, pageSize));
        },
      }),
  });
}
