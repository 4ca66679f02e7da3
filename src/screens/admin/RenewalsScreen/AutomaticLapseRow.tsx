import {
  DAY_MS,
  getLapseCutoffDate,
  GRACE_PERIOD_OPTIONS,
  shouldLapse,
  type GracePeriodDays,
} from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lifecycleApi } from '../../../api/lifecycle.api';
import { SettingSwitchRow } from '../../../components/admin/SettingSwitchRow';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSubscription } from '../../../hooks/useSubscription';
import type { RosterPerson } from '../../../types/RosterPerson';
import { showErrorToast } from '../../../utils/toast';

interface AutomaticLapseRowProps {
  overduePeople: RosterPerson[];
  nowMs: number;
}

export function AutomaticLapseRow({ overduePeople, nowMs }: AutomaticLapseRowProps): ReactElement {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const settings = useSubscription(lifecycleApi.endpoints.getRenewalSettings, undefined);
  const [saveSettings, { isLoading }] = lifecycleApi.useSaveRenewalSettingsMutation();
  const dayCount = settings.value?.gracePeriodDays ?? null;

  function saveGracePeriod(gracePeriodDays: GracePeriodDays): void {
    saveSettings({ gracePeriodDays }).unwrap().catch(showErrorToast);
  }

  function countAffectedPeople(gracePeriodDays: number): number {
    const cutoffDate = getLapseCutoffDate(gracePeriodDays, nowMs + DAY_MS);
    return overduePeople.filter(
      (person) => shouldLapse(person, cutoffDate) && !person.profile?.badges.includes('admin'),
    ).length;
  }

  function chooseGracePeriod(): void {
    showActionSheet({
      title: t('lifecycle.automatic.label'),
      actions: GRACE_PERIOD_OPTIONS.map((option) => ({
        label: t('lifecycle.automatic.option', { dayCount: option }),
        description: t('lifecycle.automatic.effect', { count: countAffectedPeople(option) }),
        requiresConnection: true,
        onPress: () => saveGracePeriod(option),
      })),
    });
  }

  return (
    <SettingSwitchRow
      icon="timer-outline"
      label={t('lifecycle.automatic.label')}
      description={
        dayCount === null ? t('lifecycle.automatic.off') : t('lifecycle.automatic.on', { dayCount })
      }
      value={dayCount !== null}
      subscription={settings}
      isSaving={isLoading}
      onValueChange={(isEnabled) => (isEnabled ? chooseGracePeriod() : saveGracePeriod(null))}
    />
  );
}
