import { collections, inboxEntrySchema, type Account, type InboxEntry } from '@clubroom/domain';
import type { Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createListSubscription } from './core/createListSubscription';
import { createPaginatedList } from './core/createPaginatedList';
import type { Scope } from './core/pagination/ListDefinition';
import { queryInboxEntries, queryUnreadInboxEntries } from './operations/inboxOperations';

const PAGE_SIZE = 30;
/** It exceeds what the bell shows, because some may be hidden. */
const MAX_UNREAD_ENTRY_COUNT = 20;

function createInboxScope(
  entries: Query,
  _argument: undefined,
  account: Account,
): Scope<InboxEntry> {
  return {
    name: 'own',
    queries: [queryInboxEntries(entries, account.id)],
  };
}

export const inboxApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getInboxEntries: build.query(
      createPaginatedList({
        schema: inboxEntrySchema,
        pageSize: PAGE_SIZE,
        getPath: () => collections.inboxEntries.getPath(),
        getQueries: (entries, _argument: undefined, { id }) => [queryInboxEntries(entries, id)],
        getCacheKey: () => 'newest',
        getScope: createInboxScope,
      }),
    ),

    getUnreadInboxEntries: build.query(
      createListSubscription({
        schema: inboxEntrySchema,
        getPath: () => collections.inboxEntries.getPath(),
        getQueries: (entries, _argument: undefined, { id }) => [
          queryUnreadInboxEntries(entries, id),
        ],
        getCacheKey: () => 'unread',
        getScope: createInboxScope,
        matches: ({ isRead }) => !isRead,
        order: { field: 'createdAt', direction: 'older', maxCount: MAX_UNREAD_ENTRY_COUNT },
      }),
    ),
  }),
});
