import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_CONTROLLER_ID } from '../../../api/core/LiveController';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { Button } from '../../../components/common/Button';
import { InlineError } from '../../../components/common/InlineError';
import { useSignOut } from '../../../hooks/auth/useSignOut';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { retryLiveData } from '../../../store/liveControllers';
import type { AppError } from '../../../types/AppError';

export function AccountErrorScreen({ error }: { error: AppError }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  return (
    <AuthLayout title={t('auth.accountUnavailable')}>
      <InlineError error={error} onRetry={() => dispatch(retryLiveData(ACCOUNT_CONTROLLER_ID))} />
      <Button variant="secondary" label={t('auth.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
