import type { Cursor } from '@clubroom/domain';
import {
  comparePositions,
  FULL_RANGE,
  getPosition,
  MAX_ID,
  type Position,
} from '../../services/storage/positions';
import { createLiveEndpoint, type LiveEndpoint } from './createLiveEndpoint';
import type { WithId } from './documents';
import type { LiveSource } from './LiveQuery';
import { ListController } from './pagination/ListController';
import {
  bindListDefinition,
  type ListDefinition,
  type TimeField,
} from './pagination/ListDefinition';
import { EMPTY_LIST_PAGE, type ListPage } from './pagination/ListPage';

export interface ListArgument {
  /** Opens the list around this position, not at its newest item. An empty `id` means a time. */
  anchor?: Cursor | null;
}

/**
 * Defines a live list that is ordered by `(orderField, id)` and read in pages. Its queries have no
 * order or limit.
 */
export function createPaginatedList<
  TFields extends { updatedAt: number },
  TArgument extends ListArgument | undefined,
>(
  definition: ListDefinition<TFields, TArgument> & {
    pageSize: number;
    orderField?: TimeField<NoInfer<TFields>>;
  },
): LiveEndpoint<ListPage<TFields>, TArgument> {
  const { pageSize, orderField = 'createdAt' } = definition;
  return createLiveEndpoint(
    (services, argument, account): LiveSource<ListPage<WithId<TFields>>, TFields> => {
      const binding = bindListDefinition(definition, orderField, services, argument, account);
      const anchor = argument?.anchor;
      const start: Position = anchor ? [anchor.createdAt, anchor.id || MAX_ID] : FULL_RANGE.newer;
      return {
        ...binding,
        readCache: (view) => {
          const items = view.readResult();
          if (items === undefined) return undefined;
          const hasOlder = items.length >= pageSize;
          const isStartMissing =
            hasOlder &&
            items.every((item) => comparePositions(getPosition(item, orderField), start) > 0);
          if (isStartMissing) return undefined;
          return { ...EMPTY_LIST_PAGE, items: items.filter(binding.list.matches), hasOlder };
        },
        resolveValue: (view, page) => ({ ...page, items: view.holdDocuments(page.items) }),
        open: (view, cachedPage, publishState) =>
          new ListController({
            replicas: services.replicas,
            list: binding.list,
            start,
            directions: anchor ? ['older', 'newer'] : ['older'],
            pageSize,
            cachedPage,
            publishState,
            storePage: ({ items, hasOlder, hasNewer }) => {
              if (!hasNewer && (!hasOlder || items.length >= pageSize))
                view.storeResult(items.slice(0, pageSize));
            },
          }),
      };
    },
  );
}
