import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { mailApi } from '../../api/mail.api';
import { useIsMailEnabled } from '../../hooks/push/useIsMailEnabled';
import { showErrorToast } from '../../utils/toast';
import { SettingSwitchRow } from './SettingSwitchRow';

export function MailSwitchRow(): ReactElement {
  const { t } = useTranslation();
  const setting = useIsMailEnabled();
  const value = setting.value ?? false;
  const [setMailEnabled, { isLoading: isSaving }] = mailApi.useSetMailEnabledMutation();
  return (
    <SettingSwitchRow
      label={t('mail.switch.label')}
      description={t(value ? 'mail.switch.enabled' : 'mail.switch.disabled')}
      value={value}
      subscription={setting}
      isSaving={isSaving}
      onValueChange={(isEnabled) =>
        void setMailEnabled({ isEnabled }).unwrap().catch(showErrorToast)
      }
    />
  );
}
