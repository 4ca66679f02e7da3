import type { Group } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { groupsApi } from '../../api/groups.api';
import { combineSubscriptions } from '../combineSubscriptions';
import { useSubscription, type Subscription } from '../useSubscription';

/**
 * Returns every group that is not hidden, in no order. With `isCacheOnly` it reads no group, but
 * still removes the stored ones once one of them is hidden or deleted.
 */
export function useVisibleGroups({ isSkipped = false, isCacheOnly = false } = {}): Subscription<Group[]> {
  const listing = useSubscription(groupsApi.endpoints.getGroupListing, isSkipped ? skipToken : undefined);
  const groups = useSubscription(
    groupsApi.endpoints.getVisibleGroups,
    listing.value === undefined ? skipToken : { unlistedAt: listing.value?.unlistedAt ?? 0 },
    // Groups that are read under an outdated `unlistedAt` would be read again.
    { isCacheOnly: isCacheOnly || listing.isStale },
  );
  return { ...combineSubscriptions({ listing, groups }), value: groups.value };
}
