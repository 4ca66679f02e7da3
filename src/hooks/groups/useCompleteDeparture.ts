import { getGroupRole, type Group } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../api/memberships.api';
import type { GroupDeparture } from '../../types/GroupDeparture';
import { showToast } from '../../utils/toast';
import { useAccount } from '../useAccount';
import { useAppNavigation } from '../useAppNavigation';

interface DepartureCompletion {
  isCompleting: boolean;
  /** Rejects with an `AppError`. */
  completeDeparture: (departure: GroupDeparture, successorId?: string) => Promise<void>;
}

/** Leaves `group` or steps down as its admin, without confirmation. */
export function useCompleteDeparture({
  id: groupId,
  name,
  visibility,
}: Group): DepartureCompletion {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const [leaveGroup, leaving] = membershipsApi.useLeaveGroupMutation();
  const [manageMembers, steppingDown] = membershipsApi.useManageGroupMembersMutation();

  return {
    isCompleting: leaving.isLoading || steppingDown.isLoading,
    completeDeparture: async (departure, successorId) => {
      if (departure === 'stepDown') {
        await manageMembers({
          groupId,
          action: 'demote',
          memberIds: [account.id],
          successorId,
        }).unwrap();
      } else {
        await leaveGroup({ groupId, successorId }).unwrap();
        if (visibility === 'hidden') navigation.popToTop();
      }
      showToast(
        t(`groups.departure.${departure}.done`, { name, context: getGroupRole(account, groupId) }),
      );
    },
  };
}
