import type { DeletionRequest, Report, ReportStatus } from '@clubroom/domain';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { deletionApi } from '../../api/deletion.api';
import { reportsApi } from '../../api/reports.api';
import { useAccount } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';

function useAdminArgument<TArgument>(argument: TArgument): TArgument | SkipToken {
  return useAccount().isOrganizationAdmin ? argument : skipToken;
}

/** Returns the reports about other members: the oldest open, or the latest resolved, first. */
export function useReports(status: ReportStatus = 'open'): Subscription<Report[]> {
  return useSubscription(reportsApi.endpoints.listReports, useAdminArgument(status));
}

/** Returns the pending deletion requests, earliest due date first. */
export function useDeletionRequests(): Subscription<DeletionRequest[]> {
  return useSubscription(deletionApi.endpoints.listDeletionRequests, useAdminArgument(undefined));
}

/** Counts open reports and deletion requests. Returns 0 for a member who is not an admin. */
export function usePendingAdminTaskCount(): number {
  return (useReports().value?.length ?? 0) + (useDeletionRequests().value?.length ?? 0);
}
