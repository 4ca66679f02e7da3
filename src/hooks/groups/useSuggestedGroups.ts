import { isGroupJoinable, type Group } from '@clubroom/domain';
import { groupsApi } from '../../api/groups.api';
import { useAccount } from '../useAccount';
import { useSubscription } from '../useSubscription';

/** Returns those of the largest groups that the member can join, largest first. */
export function useSuggestedGroups(): Group[] {
  const account = useAccount();
  const { value = [] } = useSubscription(groupsApi.endpoints.getLargestGroups, undefined);
  return value.filter((group) => isGroupJoinable(account, group));
}
