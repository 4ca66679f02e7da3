import { getGroupRole, type Group } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { toAppError } from '../../api/core/toAppError';
import type { SheetAction } from '../../context/DialogContext';
import type { GroupDeparture } from '../../types/GroupDeparture';
import { describeDeparture } from '../../utils/groups/groupTexts';
import { useMemberLookup } from '../members/useMemberLookup';
import { useAccount } from '../useAccount';
import { useAppNavigation } from '../useAppNavigation';
import { useDialogs } from '../useDialogs';
import { useCompleteDeparture } from './useCompleteDeparture';
import { useMemberships } from './useMemberships';

/** Returns the actions that leave `group` and step down. Its last admin must name a successor. */
export function useDepartureActions(group: Group): Record<GroupDeparture, SheetAction> {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const navigation = useAppNavigation();
  const account = useAccount();
  const getMember = useMemberLookup();
  const { completeDeparture } = useCompleteDeparture(group);
  const { id: groupId, name } = group;
  const role = getGroupRole(account, groupId);
  const admins = useMemberships(
    role === 'admin' ? { groupId, status: 'active', role: 'admin' } : null,
  );
  const isLastAdmin =
    !admins.isStale &&
    admins.value?.every(
      ({ memberId }) => memberId === account.id || getMember(memberId).status === 'inactive',
    );

  async function offerSuccessor(departure: GroupDeparture): Promise<void> {
    const isSoleMember = group.memberCount === 1;
    const isConfirmed = await confirm({
      title: t('errors.last_admin'),
      message: t(`groups.departure.${isSoleMember ? 'soleMemberMessage' : 'lastAdminMessage'}`, {
        name,
      }),
      confirmLabel: t(
        isSoleMember ? 'groups.settings.addMembers.title' : 'groups.departure.chooseSuccessor',
      ),
    });
    if (!isConfirmed) return;
    if (isSoleMember) navigation.navigate('AddGroupMembers', { groupId });
    else navigation.navigate('GroupSuccessor', { groupId, departure });
  }

  async function startDeparture(departure: GroupDeparture): Promise<void> {
    if (isLastAdmin) return offerSuccessor(departure);
    const isConfirmed = await confirm({
      title: t(`groups.departure.${departure}.title`, { name, context: role }),
      message: describeDeparture(departure, group),
      confirmLabel: t(`groups.departure.${departure}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await completeDeparture(departure);
    } catch (error) {
      // The other admin can depart while the confirmation is open.
      if (toAppError(error).code !== 'last_admin') throw error;
      await offerSuccessor(departure);
    }
  }

  return {
    stepDown: {
      label: t('groups.departure.stepDown.action', { context: role }),
      icon: 'shield-outline',
      requiresConnection: true,
      onPress: () => startDeparture('stepDown'),
    },
    leave: {
      label: t('groups.departure.leave.action'),
      icon: 'exit-outline',
      isDestructive: true,
      requiresConnection: true,
      onPress: () => startDeparture('leave'),
    },
  };
}
