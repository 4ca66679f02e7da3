import {
  NOTICE_RETENTION_MS,
  NOTICE_STATUSES,
  type CallableOutput,
  type OfficialNotice,
} from '@clubroom/domain';
import { countBy } from 'es-toolkit/array/countBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusBreakdown } from '../../../components/admin/StatusBreakdown';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { HeadingBlock } from '../../../components/common/HeadingBlock';
import { formatDate } from '../../../utils/formatDate';
import { ExportButton } from './ExportButton';
import { ReminderButton } from './ReminderButton';
import { useStyles } from './styles';

const STATUS_COLORS = {
  confirmed: 'primaryText',
  sent: 'primaryBorder',
  pending: 'borderStrong',
  addedLater: 'border',
  unreached: 'accent',
} as const;

interface SummaryCardProps extends CallableOutput<'getNoticeReport'> {
  notice: OfficialNotice;
}

export function SummaryCard({ notice, recipients, reminderCount }: SummaryCardProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'notices.report' });
  const styles = useStyles();
  const counts: Partial<Record<string, number>> = countBy(recipients, ({ status }) => status);
  const confirmedCount = counts.confirmed ?? 0;
  return (
    <Card style={styles.card}>
      <HeadingBlock
        title={notice.title}
        message={t('published', { date: formatDate(notice.createdAt) })}
      />
      <StatusBreakdown
        count={confirmedCount}
        caption={t('total', { count: confirmedCount, totalCount: recipients.length })}
        segments={NOTICE_STATUSES.map((status) => ({
          label: t(`statuses.${status}`),
          count: counts[status] ?? 0,
          color: STATUS_COLORS[status],
        }))}
      />
      <AppText variant="caption" color="textSecondary">
        {t('explanation', { date: formatDate(notice.createdAt + NOTICE_RETENTION_MS) })}
      </AppText>
      <View>
        {confirmedCount < recipients.length && (
          <ReminderButton
            postId={notice.id}
            reminderCount={reminderCount}
            recipientCount={recipients.filter(({ isRemindable }) => isRemindable).length}
          />
        )}
        <ExportButton notice={notice} recipients={recipients} />
      </View>
    </Card>
  );
}
