import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { admissionApi } from '../../../api/admission.api';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { toAsyncResult } from '../../../hooks/toAsyncResult';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../types/navigation';
import { InvitationPreview } from './InvitationPreview';

export function AcceptInvitationScreen({ route }: ScreenProps<{ secret: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { secret } = route.params;
  const { value, ...status } = toAsyncResult(
    admissionApi.usePreviewGroupInvitationQuery(isOnline ? { secret } : skipToken),
  );
  // A truncated link has a malformed secret.
  const error = status.error?.code === 'invalid_input' ? null : status.error;

  return (
    <Screen title={t('groups.admission.invitation.title')}>
      {isOnline ? (
        <AsyncContent
          result={{ ...status, value: value?.group, error }}
          empty={
            <EmptyState
              icon="unlink-outline"
              title={t('groups.admission.invitation.unusableTitle')}
              message={t('groups.admission.invitation.unusableMessage')}
              action={{
                label: t('groups.page.browse'),
                onPress: () => navigation.navigate('GroupsTab', { screen: 'Groups' }),
              }}
            />
          }
        >
          {(group) => <InvitationPreview group={group} secret={secret} onError={status.retry} />}
        </AsyncContent>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('groups.admission.invitation.offlineTitle')}
          message={t('groups.admission.invitation.offlineMessage')}
        />
      )}
    </Screen>
  );
}
