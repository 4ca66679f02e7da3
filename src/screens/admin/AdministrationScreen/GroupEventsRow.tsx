import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../api/events.api';
import { InlineError } from '../../../components/common/InlineError';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useAreGroupEventsEnabled } from '../../../hooks/events/useAreGroupEventsEnabled';
import { showErrorToast } from '../../../utils/toast';

export function GroupEventsRow(): ReactElement {
  const { t } = useTranslation();
  const { value = true, isLoading, error, retry } = useAreGroupEventsEnabled();
  const [setEnabled, { isLoading: isSaving }] = eventsApi.useSetGroupEventsEnabledMutation();
  if (error && error.code !== 'offline') return <InlineError error={error} onRetry={retry} />;
  return (
    <SwitchRow
      icon="calendar-outline"
      label={t('events.groupSwitch.label')}
      description={t(`events.groupSwitch.${value ? 'enabled' : 'disabled'}`)}
      value={value}
      disabled={isLoading || isSaving}
      requiresConnection
      onValueChange={(areGroupEventsEnabled) =>
        void setEnabled({ areGroupEventsEnabled }).unwrap().catch(showErrorToast)
      }
    />
  );
}
