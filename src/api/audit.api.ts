import { auditEntrySchema, collections } from '@clubroom/domain';
import { query, where, type Query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { getAdminGrant } from './core/grants';

const AUDIT_PAGE_SIZE = 30;

function createAuditQueries(
  entries: Query,
  { groupId }: ListArgument & { groupId: string | null },
): Query[] {
  return [query(entries, where('groupId', '==', groupId))];
}

export const auditApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAuditEntries: build.query(
      createPaginatedList({
        schema: auditEntrySchema,
        pageSize: AUDIT_PAGE_SIZE,
        getPath: () => collections.auditEntries.getPath(),
        getQueries: createAuditQueries,
        getScope: (entries, argument) => ({
          name: null,
          queries: createAuditQueries(entries, argument),
        }),
        getPartitionKey: ({ groupId }) => getAdminGrant(groupId),
        getCacheKey: () => 'newest',
        getRequiredGrant: ({ groupId }) => getAdminGrant(groupId),
      }),
    ),
  }),
});
