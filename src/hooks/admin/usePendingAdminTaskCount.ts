import { useDeletionRequests, useReports } from './useAdminQueues';

/** Counts open reports and deletion requests. Returns 0 for a member who is not an admin. */
export function usePendingAdminTaskCount(): number {
  return (useReports().value?.length ?? 0) + (useDeletionRequests().value?.length ?? 0);
}
