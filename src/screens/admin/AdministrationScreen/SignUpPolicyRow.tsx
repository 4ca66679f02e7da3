import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rosterApi } from '../../../api/roster.api';
import { SettingSwitchRow } from '../../../components/admin/SettingSwitchRow';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSubscription } from '../../../hooks/useSubscription';
import { showErrorToast } from '../../../utils/toast';

export function SignUpPolicyRow(): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const settings = useSubscription(rosterApi.endpoints.getOrganizationSettings, undefined);
  const [setSignUpPolicy, { isLoading }] = rosterApi.useSetSignUpPolicyMutation();
  const isOpen = settings.value?.signUpPolicy === 'open';

  async function changePolicy(shouldOpen: boolean): Promise<void> {
    const isConfirmed =
      !shouldOpen ||
      (await confirm({
        title: t('admin.signUp.confirmTitle'),
        message: t('admin.signUp.confirmMessage'),
        confirmLabel: t('admin.signUp.confirm'),
      }));
    if (isConfirmed)
      await setSignUpPolicy({ signUpPolicy: shouldOpen ? 'open' : 'roster' }).unwrap();
  }

  return (
    <SettingSwitchRow
      icon={isOpen ? 'lock-open-outline' : 'lock-closed-outline'}
      label={t('admin.signUp.label')}
      description={t(isOpen ? 'admin.signUp.open' : 'admin.signUp.roster')}
      value={isOpen}
      subscription={settings}
      isSaving={isLoading}
      onValueChange={(shouldOpen) => void changePolicy(shouldOpen).catch(showErrorToast)}
    />
  );
}
