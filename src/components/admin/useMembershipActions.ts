import { endReasonSchema, type EndReason } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { lifecycleApi } from '../../api/lifecycle.api';
import { useDialogs } from '../../hooks/useDialogs';
import type { IconName } from '../../types/icon';
import type { RosterPerson } from '../../types/RosterPerson';
import { showErrorToast, showToast } from '../../utils/toast';
import { useSuspensionConfirmation } from './useSuspensionConfirmation';

const END_REASON_ICONS: Record<EndReason, IconName> = {
  lapsed: 'hourglass-outline',
  left: 'exit-outline',
  deceased: 'flower-outline',
};

interface MembershipActions {
  /** Requires confirmation. */
  endMemberships: (people: RosterPerson[], endReason: EndReason) => Promise<void>;
  chooseEndReason: (person: RosterPerson) => void;
  restoreMemberships: (people: RosterPerson[]) => Promise<void>;
  isEnding: boolean;
  isRestoring: boolean;
}

function getTextValues(people: RosterPerson[]): { count: number; name: string } {
  return { count: people.length, name: people[0]?.label ?? '' };
}

export function useMembershipActions(): MembershipActions {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const dialog = useSuspensionConfirmation();
  const [requestEnd, ending] = lifecycleApi.useEndMembershipsMutation();
  const [requestRestore, restoration] = lifecycleApi.useRestoreMembershipsMutation();

  async function endMemberships(people: RosterPerson[], endReason: EndReason): Promise<void> {
    const memberIds = people.map(
      (person) => person.endReason === null && !person.isSuspended && person.memberId,
    );
    const successors = await dialog.confirmSuspension(compact(memberIds), {
      title: t(`lifecycle.end.${endReason}.title`, getTextValues(people)),
      message: t(`lifecycle.end.${endReason}.message`),
      confirmLabel: t(`lifecycle.end.${endReason}.confirm`),
      isDestructive: true,
    });
    if (successors === null) return;
    await requestEnd({ entryIds: people.map(({ id }) => id), endReason, successors }).unwrap();
    showToast(t('lifecycle.end.done', getTextValues(people)));
  }

  return {
    endMemberships,
    chooseEndReason: (person) =>
      showActionSheet({
        title: t('lifecycle.end.reasonTitle'),
        actions: endReasonSchema.options
          .filter((endReason) => endReason !== person.endReason)
          .map((endReason) => ({
            label: t(`lifecycle.statuses.${endReason}`),
            description: t(`lifecycle.end.${endReason}.hint`),
            icon: END_REASON_ICONS[endReason],
            requiresConnection: true,
            onPress: () => endMemberships([person], endReason).catch(showErrorToast),
          })),
      }),
    restoreMemberships: async (people) => {
      await requestRestore({ entryIds: people.map(({ id }) => id) }).unwrap();
      showToast(t('lifecycle.restore.done', getTextValues(people)));
    },
    isEnding: dialog.isLoading || ending.isLoading,
    isRestoring: restoration.isLoading,
  };
}
