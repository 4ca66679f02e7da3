import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../api/events.api';
import { SettingSwitchRow } from '../../../components/admin/SettingSwitchRow';
import { useAreGroupEventsEnabled } from '../../../hooks/events/useAreGroupEventsEnabled';
import { showErrorToast } from '../../../utils/toast';

export function GroupEventsRow(): ReactElement {
  const { t } = useTranslation();
  const setting = useAreGroupEventsEnabled();
  const value = setting.value ?? true;
  const [setEnabled, { isLoading: isSaving }] = eventsApi.useSetGroupEventsEnabledMutation();
  return (
    <SettingSwitchRow
      icon="calendar-outline"
      label={t('events.groupSwitch.label')}
      description={t(`events.groupSwitch.${value ? 'enabled' : 'disabled'}`)}
      value={value}
      subscription={setting}
      isSaving={isSaving}
      onValueChange={(areGroupEventsEnabled) =>
        void setEnabled({ areGroupEventsEnabled }).unwrap().catch(showErrorToast)
      }
    />
  );
}
