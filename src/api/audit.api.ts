import { auditEntrySchema, collections } from '@clubroom/domain';
import { collection, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createPaginatedList, type ListArgument } from './core/createPaginatedList';

const AUDIT_PAGE_SIZE = 30;

export const auditApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAuditEntries: build.query(
      createPaginatedList({
        schema: auditEntrySchema,
        pageSize: AUDIT_PAGE_SIZE,
        getSources: (firestore, { groupId }: ListArgument & { groupId: string | null }) => [
          query(
            collection(firestore, collections.auditEntries.getPath()),
            where('groupId', '==', groupId),
          ),
        ],
      }),
    ),
  }),
});
