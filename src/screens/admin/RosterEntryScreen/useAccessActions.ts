import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { rosterApi } from '../../../api/roster.api';
import { useMembershipActions } from '../../../components/admin/useMembershipActions';
import { useSuspensionConfirmation } from '../../../components/admin/useSuspensionConfirmation';
import type { SheetAction } from '../../../context/DialogContext';
import { useSessionRevocation } from '../../../components/auth/useSessionRevocation';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RosterPerson } from '../../../types/RosterPerson';
import { showToast } from '../../../utils/toast';

interface AccessAction extends SheetAction {
  isRunning: boolean;
}

export function useAccessActions(person: RosterPerson): AccessAction[] {
  const { id, memberId, isSuspended, endReason, label: name } = person;
  const { t } = useTranslation();
  const suspensionDialog = useSuspensionConfirmation();
  const removalDialog = useSuspensionConfirmation();
  const navigation = useAppNavigation();
  const [suspendMembers, suspension] = rosterApi.useSuspendMembersMutation();
  const [reinstateMember, reinstatement] = rosterApi.useReinstateMemberMutation();
  const [removeRosterEntries, removal] = rosterApi.useRemoveRosterEntriesMutation();
  const membership = useMembershipActions();
  const isOwnEntry = memberId === useMemberId();
  const { revokeSessions, isRevoking } = useSessionRevocation();

  return compact<AccessAction | false>([
    memberId !== null &&
      endReason === null && {
        label: t('auth.revocation.action'),
        description: t('auth.revocation.hint'),
        icon: 'phone-portrait-outline',
        isRunning: isRevoking,
        onPress: () => revokeSessions({ memberId, name }),
      },
    memberId !== null &&
      !isOwnEntry &&
      endReason !== 'deceased' && {
        label: t('lifecycle.move.action'),
        description: t('lifecycle.move.hint'),
        icon: 'swap-horizontal-outline',
        isRunning: false,
        onPress: () => navigation.navigate('MoveAccount', { memberId, name }),
      },
    endReason !== null && {
      label: t('lifecycle.restore.action', { count: 1 }),
      description: t('lifecycle.restore.hint'),
      icon: 'arrow-undo-outline',
      isRunning: membership.isRestoring,
      onPress: () => membership.restoreMemberships([person]),
    },
    {
      label: t(endReason === null ? 'lifecycle.end.action' : 'lifecycle.end.changeAction'),
      description: t('lifecycle.end.hint'),
      icon: 'exit-outline',
      isRunning: membership.isEnding,
      onPress: () => membership.chooseEndReason(person),
    },
    memberId !== null &&
      endReason === null &&
      !isSuspended && {
        label: t('admin.roster.entry.suspend'),
        description: t('admin.roster.entry.suspendHint'),
        icon: 'ban-outline',
        isDestructive: true,
        isRunning: suspensionDialog.isLoading || suspension.isLoading,
        onPress: async () => {
          const successors = await suspensionDialog.confirmSuspension([memberId], {
            title: t('admin.roster.entry.suspendTitle', { name }),
            message: t('admin.roster.entry.suspendMessage'),
            confirmLabel: t('admin.roster.entry.suspend'),
            isDestructive: true,
          });
          if (successors === null) return;
          await suspendMembers({ memberIds: [memberId], successors }).unwrap();
          showToast(t('admin.roster.entry.suspended', { name }));
        },
      },
    memberId !== null &&
      isSuspended && {
        label: t('admin.roster.entry.reinstate'),
        description: t('admin.roster.entry.reinstateHint'),
        icon: 'refresh-outline',
        isRunning: reinstatement.isLoading,
        onPress: async () => {
          await reinstateMember({ memberId }).unwrap();
          showToast(t('admin.roster.entry.reinstated', { name }));
        },
      },
    {
      label: t('admin.roster.entry.remove'),
      icon: 'person-remove-outline',
      isDestructive: true,
      isRunning: removalDialog.isLoading || removal.isLoading,
      onPress: async () => {
        const memberIds = memberId === null || isSuspended || endReason ? [] : [memberId];
        const successors = await removalDialog.confirmSuspension(memberIds, {
          title: t('admin.roster.entry.removeTitle', { name }),
          message: t(
            `admin.roster.entry.${memberId && !endReason ? 'removeAccountMessage' : 'removeMessage'}`,
          ),
          confirmLabel: t('common.remove'),
          isDestructive: true,
        });
        if (successors === null) return;
        if (successors.length > 0) await suspendMembers({ memberIds, successors }).unwrap();
        await removeRosterEntries({ entryIds: [id] }).unwrap();
        showToast(t('admin.roster.entry.removed', { name }));
        navigation.goBack();
      },
    },
  ]);
}
