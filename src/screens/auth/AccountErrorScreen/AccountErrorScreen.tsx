import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_QUERY_ID } from '../../../api/core/LiveQueryRegistry';
import { AuthLayout } from '../../../components/auth/AuthLayout';
import { Button } from '../../../components/common/Button';
import { InlineError } from '../../../components/common/InlineError';
import { useSignOut } from '../../../hooks/auth/useSignOut';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { retryLiveQuery } from '../../../store/liveQueries';
import type { AppError } from '../../../types/AppError';

export function AccountErrorScreen({ error }: { error: AppError }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  return (
    <AuthLayout title={t('auth.accountUnavailable')}>
      <InlineError error={error} />
      <Button
        label={t('common.retry')}
        onPress={() => dispatch(retryLiveQuery(ACCOUNT_QUERY_ID))}
      />
      <Button variant="text" isCompact label={t('auth.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
