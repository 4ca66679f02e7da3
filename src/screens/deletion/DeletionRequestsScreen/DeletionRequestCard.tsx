import { countRemainingDeletionDays, formatEmail, type DeletionRequest } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deletionApi } from '../../../api/deletion.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { InlineError } from '../../../components/common/InlineError';
import { ListRow } from '../../../components/common/ListRow';
import { Tag } from '../../../components/common/Tag';
import { MemberAvatar } from '../../../components/members/MemberAvatar';
import { useRosterIdentities } from '../../../hooks/admin/useRosterIdentities';
import { hasProfile } from '../../../hooks/members/memberSummaries';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../utils/formatDate';
import { showToast } from '../../../utils/toast';
import { useStyles } from './styles';

const URGENT_DAY_COUNT = 7;

export function DeletionRequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirm } = useDialogs();
  const member = useMemberSummary(request.id);
  const [completeDeletion, { error, isLoading }] = deletionApi.useCompleteDeletionMutation();
  const dayCount = countRemainingDeletionDays(request, useNow());
  const identity = useRosterIdentities([{ memberId: request.id }]).identitiesById[request.id];
  const email = identity && formatEmail(identity.email);
  const name = hasProfile(member)
    ? member.displayName
    : (identity?.name ?? email ?? t('deletion.queue.unnamedMember'));
  const contentOutcome = t(
    `deletion.queue.${request.shouldDeleteContent ? 'withContent' : 'withoutContent'}`,
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.queue.confirmTitle', { name }),
      message: t('deletion.queue.confirmMessage', { contentOutcome }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await completeDeletion({ memberId: request.id });
    if (!result.error) showToast(t('deletion.queue.completed'));
  }

  return (
    <Card role="article" isPadded={false}>
      <ListRow
        leading={<MemberAvatar memberId={request.id} />}
        title={name}
        subtitle={t('deletion.pending.requestedOn', {
          date: formatDate(request.deletionRequestedAt),
        })}
      />
      <View style={styles.body}>
        {email !== undefined && email !== name && (
          <AppText variant="small" weight="semibold" selectable>
            {email}
          </AppText>
        )}
        <AppText variant="small">{contentOutcome}</AppText>
        <InlineError error={error} />
        <View style={styles.footer}>
          <Tag
            icon="time"
            tint={dayCount <= URGENT_DAY_COUNT ? 'red' : 'amber'}
            label={t('deletion.queue.daysLeft', { count: dayCount })}
          />
          <Button
            label={t(`deletion.queue.${request.startedAt && !isLoading ? 'resume' : 'complete'}`)}
            variant="danger"
            isCompact
            isLoading={isLoading}
            requiresConnection
            onPress={confirmDeletion}
          />
        </View>
      </View>
    </Card>
  );
}
