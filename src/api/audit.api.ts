import { auditEntrySchema, collections } from '@clubroom/domain';
import { query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';
import { getAdminGrant } from './core/grants';

const AUDIT_PAGE_SIZE = 30;

export const auditApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAuditEntries: build.query(
      createPaginatedList({
        schema: auditEntrySchema,
        pageSize: AUDIT_PAGE_SIZE,
        getPath: () => collections.auditEntries.getPath(),
        getQueries: (entries, { groupId }: ListArgument & { groupId: string | null }) => [
          query(entries, where('groupId', '==', groupId)),
        ],
        getRequiredGrant: ({ groupId }) => getAdminGrant(groupId),
      }),
    ),
  }),
});
