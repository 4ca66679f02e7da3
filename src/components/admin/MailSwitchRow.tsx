import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mailApi } from '../../api/mail.api';
import { useIsMailEnabled } from '../../hooks/push/useIsMailEnabled';
import { showErrorToast } from '../../utils/toast';
import { InlineError } from '../common/InlineError';
import { SwitchRow } from '../common/SwitchRow';

export function MailSwitchRow(): ReactElement {
  const { t } = useTranslation();
  const { value = false, isLoading, error, retry } = useIsMailEnabled();
  const [setMailEnabled, { isLoading: isSaving }] = mailApi.useSetMailEnabledMutation();
  if (error && error.code !== 'offline') return <InlineError error={error} onRetry={retry} />;
  return (
    <SwitchRow
      label={t('mail.switch.label')}
      description={t(value ? 'mail.switch.enabled' : 'mail.switch.disabled')}
      value={value}
      disabled={isLoading || isSaving}
      requiresConnection
      onValueChange={(isEnabled) =>
        void setMailEnabled({ isEnabled }).unwrap().catch(showErrorToast)
      }
    />
  );
}
