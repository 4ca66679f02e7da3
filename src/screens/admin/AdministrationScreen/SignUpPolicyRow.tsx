import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rosterApi } from '../../../api/roster.api';
import { InlineError } from '../../../components/common/InlineError';
import { SwitchRow } from '../../../components/common/SwitchRow';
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

  if (settings.error && settings.error.code !== 'offline') {
    return <InlineError error={settings.error} onRetry={settings.retry} />;
  }
  return (
    <SwitchRow
      icon={isOpen ? 'lock-open-outline' : 'lock-closed-outline'}
      label={t('admin.signUp.label')}
      description={t(isOpen ? 'admin.signUp.open' : 'admin.signUp.roster')}
      value={isOpen}
      disabled={settings.isLoading || isLoading}
      requiresConnection
      onValueChange={(shouldOpen) => void changePolicy(shouldOpen).catch(showErrorToast)}
    />
  );
}
