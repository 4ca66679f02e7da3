import { canModerateGroup, type GroupReport } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { reportsApi } from '../../api/reports.api';
import { useAccount } from '../useAccount';
import { useSubscription, type Subscription } from '../useSubscription';

/** Returns the open reports about others, oldest first. Reads nothing unless the member moderates. */
export function useGroupReports(groupId: string): Subscription<GroupReport[]> {
  const canModerate = canModerateGroup(useAccount(), groupId);
  return useSubscription(
    reportsApi.endpoints.listGroupReports,
    canModerate ? { groupId } : skipToken,
  );
}
