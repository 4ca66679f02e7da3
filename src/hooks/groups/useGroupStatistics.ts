import type { CallableOutput, Group } from '@clubroom/domain';
import { groupsApi } from '../../api/groups.api';
import { toAsyncResult } from '../toAsyncResult';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useLastDefined } from '../useLastDefined';
import type { Subscription } from '../useSubscription';

/** Counts again when the group's size changes, and keeps the last result in the meantime. */
export function useGroupStatistics({
  id: groupId,
  memberCount,
}: Group): Subscription<CallableOutput<'getGroupStatistics'>> {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const result = toAsyncResult(
    groupsApi.useGetGroupStatisticsQuery(
      { groupId, memberCount },
      { skip: !isOnline || !isVisible },
    ),
  );
  const value = useLastDefined(result.value);
  return { ...result, value, isLoading: value === undefined && result.error === null };
}
