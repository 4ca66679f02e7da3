import { FULL_RANGE, MAX_ID } from '../../services/storage/positions';
import { createLiveEndpoint, type LiveEndpoint } from './createLiveEndpoint';
import type { WithId } from './documents';
import type { PageDirection } from './LiveController';
import type { LiveSource } from './LiveQuery';
import { ListController } from './pagination/ListController';
import {
  bindListDefinition,
  type ListDefinition,
  type TimeField,
} from './pagination/ListDefinition';
import { EMPTY_LIST_PAGE, type ListPage } from './pagination/ListPage';
import { isTransientError } from './toAppError';

/** Selects the first `maxCount` documents by `field`. The queries then have no order or limit. */
interface ListOrder<TFields, TArgument> {
  field: TimeField<TFields>;
  direction: PageDirection;
  maxCount: number;
  /** The older direction includes this time, and the newer one starts after it. */
  getStartMs?: (argument: TArgument) => number;
}

/** Defines a live list without pages. Without `order`, it is the whole result of its queries. */
export function createListSubscription<
  TFields extends { updatedAt: number },
  TArgument = undefined,
>(
  definition: ListDefinition<TFields, TArgument> & {
    order?: ListOrder<NoInfer<TFields>, NoInfer<TArgument>>;
  },
): LiveEndpoint<TFields[], TArgument> {
  const { field = null, direction = 'newer', maxCount = Infinity } = definition.order ?? {};
  /** Converts between a page's order, newest first, and the order of the value. */
  const reorderItems = (items: WithId<TFields>[]): WithId<TFields>[] =>
    direction === 'older' ? items : [...items].reverse();
  const selectItems = ({ items }: ListPage<WithId<TFields>>): WithId<TFields>[] =>
    reorderItems(items).slice(0, maxCount);

  return createLiveEndpoint(
    (services, argument, account): LiveSource<WithId<TFields>[], TFields> => {
      const binding = bindListDefinition(definition, field, services, argument, account);
      const startMs = definition.order?.getStartMs?.(argument);
      const listStart = direction === 'older' ? FULL_RANGE.newer : FULL_RANGE.older;
      return {
        ...binding,
        readCache: (view) => view.readResult()?.filter(binding.list.matches),
        resolveValue: (view, items) => view.holdDocuments(items),
        open: (view, cachedItems, publishState) =>
          new ListController({
            replicas: services.replicas,
            list: binding.list,
            start: startMs === undefined ? listStart : [startMs, MAX_ID],
            directions: [direction],
            pageSize: maxCount,
            cachedPage: cachedItems && { ...EMPTY_LIST_PAGE, items: reorderItems(cachedItems) },
            publishState: ({ value, isStale, error }) =>
              publishState({
                value: value && selectItems(value),
                isStale,
                // A cached value shows with a spinner while the server is slow.
                error: value && error && isTransientError(error) ? null : error,
              }),
            storePage: (page) => view.storeResult(selectItems(page)),
          }),
      };
    },
  );
}
