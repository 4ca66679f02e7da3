import type { Group } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';
import { groupsApi } from '../../api/groups.api';
import { combineSubscriptions } from '../combineSubscriptions';
import { useSubscription, type Subscription } from '../useSubscription';

/**
 * Returns every group that is not hidden, largest first. With `isCacheOnly` it reads no group, but
 * still removes the stored ones once one of them is hidden or deleted.
 */
export function useVisibleGroups({ isSkipped = false, isCacheOnly = false } = {}): Subscription<
  Group[]
> {
  const listing = useSubscription(
    groupsApi.endpoints.getGroupListing,
    isSkipped ? skipToken : undefined,
  );
  const groups = useSubscription(
    groupsApi.endpoints.getVisibleGroups,
    listing.value === undefined ? skipToken : { unlistedAt: listing.value?.unlistedAt ?? 0 },
    // Groups that are read under an outdated `unlistedAt` would be read again.
    { isCacheOnly: isCacheOnly || listing.isStale },
  );
  const value = useMemo(
    () => groups.value && orderBy(groups.value, ['memberCount'], ['desc']),
    [groups.value],
  );
  return { ...combineSubscriptions({ listing, groups }), value };
}
