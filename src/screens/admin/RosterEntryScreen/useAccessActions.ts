import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { rosterApi } from '../../../api/roster.api';
import { useSuspensionConfirmation } from '../../../components/admin/useSuspensionConfirmation';
import type { SheetAction } from '../../../context/DialogContext';
import { useSessionRevocation } from '../../../components/auth/useSessionRevocation';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RosterPerson } from '../../../types/RosterPerson';
import { showToast } from '../../../utils/toast';

interface AccessAction extends SheetAction {
  isRunning: boolean;
  onPress: () => Promise<void>;
}

export function useAccessActions({
  id,
  memberId,
  isSuspended,
  label: name,
}: RosterPerson): AccessAction[] {
  const { t } = useTranslation();
  const suspensionDialog = useSuspensionConfirmation();
  const removalDialog = useSuspensionConfirmation();
  const navigation = useAppNavigation();
  const [suspendMembers, suspension] = rosterApi.useSuspendMembersMutation();
  const [reinstateMember, reinstatement] = rosterApi.useReinstateMemberMutation();
  const [removeRosterEntries, removal] = rosterApi.useRemoveRosterEntriesMutation();
  const { revokeSessions, isRevoking } = useSessionRevocation();

  return compact<AccessAction | false>([
    memberId !== null && {
      label: t('auth.revocation.action'),
      description: t('auth.revocation.hint'),
      icon: 'phone-portrait-outline',
      isRunning: isRevoking,
      onPress: () => {
        revokeSessions({ memberId, name });
        return Promise.resolve();
      },
    },
    memberId !== null &&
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
        const memberIds = memberId === null || isSuspended ? [] : [memberId];
        const successors = await removalDialog.confirmSuspension(memberIds, {
          title: t('admin.roster.entry.removeTitle', { name }),
          message: t(`admin.roster.entry.${memberId ? 'removeAccountMessage' : 'removeMessage'}`),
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
