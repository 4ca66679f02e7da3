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
import { skipWhileUnchanged, type ChangeTimeOption, type TableSource } from './skipWhileUnchanged';
import { isTransientError } from './toAppError';

/** Selects the first `maxCount` documents by `field`. The queries then have no order or limit. */
interface ListOrder<TFields, TArgument> {
  field: TimeField<TFields>;
  direction: PageDirection;
  maxCount: number | ((argument: TArgument) => number);
  /** The older direction includes this time, and the newer one starts after it. */
  getStartMs?: (argument: TArgument) => number;
}

/** Defines a live list without pages. Without `order`, it is the whole result of its queries. */
export function createListSubscription<
  TFields extends { updatedAt: number },
  TArgument = undefined,
>(
  definition: ListDefinition<TFields, TArgument> &
    ChangeTimeOption<TArgument> & {
      order?: ListOrder<NoInfer<TFields>, NoInfer<TArgument>>;
    },
): LiveEndpoint<TFields[], TArgument> {
  const { field = null, direction = 'newer', maxCount: limit = Infinity } = definition.order ?? {};
  /** Converts between a page's order, newest first, and the order of the value. */
  const reorderItems = (items: WithId<TFields>[]): WithId<TFields>[] =>
    direction === 'older' ? items : [...items].reverse();

  return createLiveEndpoint(
    (services, argument, account): LiveSource<WithId<TFields>[], TFields> => {
      const binding = bindListDefinition(definition, field, services, argument, account);
      const startMs = definition.order?.getStartMs?.(argument);
      const listStart = direction === 'older' ? FULL_RANGE.newer : FULL_RANGE.older;
      const maxCount = typeof limit === 'number' ? limit : limit(argument);
      const selectItems = ({ items }: ListPage<WithId<TFields>>): WithId<TFields>[] =>
        reorderItems(items).slice(0, maxCount);
      const isPartial = ({ items, hasOlder, hasNewer }: ListPage<unknown>): boolean =>
        (hasOlder || hasNewer) && items.length < maxCount;
      const { resultKey } = binding.cache;
      const source: TableSource<WithId<TFields>[], TFields> = {
        ...binding,
        // Lists of one key share their ranges, but each order has a result of its own.
        cache: {
          ...binding.cache,
          resultKey: resultKey && field ? `${resultKey}/${direction}/${maxCount}` : resultKey,
        },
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
                ...(value && isPartial(value) && { isPartial: true }),
                // A cached value shows with a spinner while the server is slow.
                error: value && error && isTransientError(error) ? null : error,
              }),
            storePage: (page) => view.storeResult(selectItems(page)),
          }),
      };
      const { version } = binding.list.scope;
      return skipWhileUnchanged(source, definition.getChangeTime?.(argument), version);
    },
  );
}
