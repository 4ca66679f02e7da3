import { canSeeGroup, type Group } from '@clubroom/domain';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useAccount } from '../../../hooks/useAccount';
import { useLastDefined } from '../../../hooks/useLastDefined';
import type { Subscription } from '../../../hooks/useSubscription';

/**
 * Keeps the last value of `useGroup` while it reloads. Leaving a group removes it from the cache,
 * which would otherwise remount its page, and lose a tap or an open sheet.
 */
export function useRetainedGroup(groupId: string): Subscription<Group | null> {
  const account = useAccount();
  const subscription = useGroup(groupId);
  const lastGroup = useLastDefined(subscription.value);
  return subscription.isLoading && lastGroup?.id === groupId && canSeeGroup(account, lastGroup)
    ? { ...subscription, value: lastGroup, isLoading: false }
    : subscription;
}
