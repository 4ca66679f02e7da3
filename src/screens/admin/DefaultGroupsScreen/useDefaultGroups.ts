import type { AssignableGroup } from '@clubroom/domain';
import { assignmentsApi } from '../../../api/assignments.api';
import { toAsyncResult } from '../../../hooks/toAsyncResult';
import type { Subscription } from '../../../hooks/useSubscription';
import { showErrorToast } from '../../../utils/toast';

interface DefaultGroups {
  /** The groups that can be default groups, with a change that is being saved. */
  groups: Subscription<AssignableGroup[]>;
  setGroupDefault: (groupId: string, isDefault: boolean) => void;
}

export function useDefaultGroups(): DefaultGroups {
  const result = toAsyncResult(assignmentsApi.useListAssignableGroupsQuery({}));
  const [sendChange, { originalArgs, isError }] = assignmentsApi.useSetGroupDefaultMutation();
  const change = isError ? undefined : originalArgs;
  const value = result.value
    ?.filter(({ visibility }) => visibility !== 'hidden')
    .map((group) =>
      group.id === change?.groupId ? { ...group, isDefault: change.isDefault } : group,
    );
  return {
    groups: { ...result, value },
    setGroupDefault: (groupId, isDefault) =>
      void sendChange({ groupId, isDefault }).unwrap().catch(showErrorToast),
  };
}
