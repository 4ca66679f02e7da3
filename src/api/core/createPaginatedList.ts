import { compareCursors, type Cursor } from '@clubroom/domain';
import { createLiveEndpoint, type LiveEndpoint } from './createLiveEndpoint';
import type { LiveSource } from './LiveQuery';
import { EMPTY_LIST_PAGE, type ListItem, type ListPage } from './pagination/ListItem';
import { PaginatedListController } from './pagination/PaginatedListController';
import { bindQueryDefinition, type QueryDefinition } from './QueryDefinition';

export interface ListArgument {
  /** Opens the list around this position, not at its newest item. An empty `id` means a time. */
  anchor?: Cursor | null;
}

/**
 * Defines a live list that is ordered by `(createdAt, id)` and read in pages. Its queries have no
 * order or limit. The offline cache holds the newest `pageSize` items.
 */
export function createPaginatedList<TItem extends ListItem, TArgument extends ListArgument>(
  definition: QueryDefinition<TItem, TArgument> & { pageSize: number },
): LiveEndpoint<ListPage<TItem>, TArgument> {
  const { schema, pageSize } = definition;
  return createLiveEndpoint((services, argument, account): LiveSource<ListPage<TItem>, TItem> => {
    const binding = bindQueryDefinition(definition, services, argument, account);
    const anchor = argument.anchor ?? null;
    return {
      ...binding,
      readCache: (view) => {
        const items = view.readResult();
        if (items === undefined) return undefined;
        const hasOlder = items.length >= pageSize;
        const isAnchorMissing =
          anchor && hasOlder && items.every((item) => compareCursors(item, anchor) > 0);
        return isAnchorMissing ? undefined : { ...EMPTY_LIST_PAGE, items, hasOlder };
      },
      resolveValue: (view, page) => ({ ...page, items: view.holdDocuments(page.items) }),
      open: (view, cachedPage, publishState) =>
        new PaginatedListController({
          sources: binding.queries,
          schema,
          pageSize,
          anchor,
          cachedPage,
          publishState,
          storeItems: (items, hasNewer) => {
            view.storeDocuments(items);
            if (!hasNewer) view.storeResult(items.slice(0, pageSize));
          },
        }),
    };
  });
}
