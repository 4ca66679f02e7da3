import { formatEmail, getDeletionDueAt, type DeletionRequest } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deletionApi } from '../../../api/deletion.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { Tag } from '../../../components/common/Tag';
import { useAccount } from '../../../hooks/useAccount';
import { formatDate } from '../../../utils/formatDate';
import { showToast } from '../../../utils/toast';
import { useStyles } from './styles';

export function PendingDeletion({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email } = useAccount();
  const [cancelDeletion, { error, isLoading }] = deletionApi.useCancelDeletionMutation();

  async function cancelRequest(): Promise<void> {
    const result = await cancelDeletion({});
    if (!result.error) showToast(t('deletion.pending.cancelled'));
  }

  return (
    <FormScrollView>
      <Card style={styles.pendingCard}>
        <Tag icon="time" tint="amber" label={t('deletion.pending.tag')} />
        <AppText variant="title">
          {t('deletion.pending.title', { date: formatDate(getDeletionDueAt(request)) })}
        </AppText>
        <AppText>{t('deletion.pending.message', { email: formatEmail(email) })}</AppText>
        <AppText>
          {t(`deletion.${request.shouldDeleteContent ? 'contentDeleted' : 'contentKept'}`)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('deletion.pending.requestedOn', { date: formatDate(request.deletionRequestedAt) })}
        </AppText>
      </Card>
      <InlineError error={error} />
      <Button
        label={t('deletion.pending.cancel')}
        variant="secondary"
        isLoading={isLoading}
        requiresConnection
        onPress={cancelRequest}
      />
    </FormScrollView>
  );
}
