import type { Group } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';
import { groupsApi } from '../../api/groups.api';
import { settingsChangesApi } from '../../api/settingsChanges.api';
import { combineSubscriptions } from '../combineSubscriptions';
import { useSubscription, type Subscription } from '../useSubscription';

/** Returns every group that is not hidden, largest first. */
export function useVisibleGroups(isSkipped = false): Subscription<Group[]> {
  const changes = useSubscription(settingsChangesApi.endpoints.getSettingsChanges, undefined);
  const groups = useSubscription(
    groupsApi.endpoints.getVisibleGroups,
    isSkipped || changes.value === undefined
      ? skipToken
      : { unlistedAt: changes.value?.groupUnlistedAt ?? 0 },
  );
  const value = useMemo(
    () => groups.value && orderBy(groups.value, ['memberCount'], ['desc']),
    [groups.value],
  );
  return { ...combineSubscriptions({ changes, groups }), value };
}
