import type { DeletionRequest, Report } from '@clubroom/domain';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { deletionApi } from '../../api/deletion.api';
import { reportsApi } from '../../api/reports.api';
import { useAccount } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';

function useAdminArgument(): undefined | SkipToken {
  return useAccount().isOrganizationAdmin ? undefined : skipToken;
}

/** Returns the open reports about other members, oldest first. */
export function useReports(): Subscription<Report[]> {
  return useSubscription(reportsApi.endpoints.listReports, useAdminArgument());
}

/** Returns the pending deletion requests, earliest due date first. */
export function useDeletionRequests(): Subscription<DeletionRequest[]> {
  return useSubscription(deletionApi.endpoints.listDeletionRequests, useAdminArgument());
}
