import { collections, inboxEntrySchema } from '@clubroom/domain';
import { limit, query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createQuerySubscription } from './core/createSubscription';
import { queryInboxEntries, queryUnreadInboxEntries } from './operations/inboxOperations';

const PAGE_SIZE = 30;
/** Bounds the reads at each launch. It exceeds what the bell shows, because some may be hidden. */
const MAX_UNREAD_ENTRY_COUNT = 20;

export const inboxApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // Entries are hard-deleted and change their position, which a paginated list cannot follow.
    getInboxEntries: build.query(
      createQuerySubscription({
        schema: inboxEntrySchema,
        pageSize: PAGE_SIZE,
        getPath: () => collections.inboxEntries.getPath(),
        getQueries: (entries, _argument: undefined, { id }) => [queryInboxEntries(entries, id)],
        getCacheKey: () => 'newest',
      }),
    ),

    getUnreadInboxEntries: build.query(
      createQuerySubscription({
        schema: inboxEntrySchema,
        getPath: () => collections.inboxEntries.getPath(),
        getQueries: (entries, _argument: undefined, { id }) => [
          query(queryUnreadInboxEntries(entries, id), limit(MAX_UNREAD_ENTRY_COUNT)),
        ],
        getCacheKey: () => 'unread',
      }),
    ),
  }),
});
