import type { AuditEntry } from '@clubroom/domain';
import { auditApi } from '../../api/audit.api';
import { usePaginatedList, type PaginatedList } from '../usePaginatedList';

/** Returns the log of `groupId`, or the organization's for null, newest first. */
export function useAuditEntries(groupId: string | null): PaginatedList<AuditEntry> {
  return usePaginatedList(auditApi.endpoints.getAuditEntries, { groupId });
}
