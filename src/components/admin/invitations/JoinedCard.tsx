import type { InvitationSummary } from '@clubroom/domain';
import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Subscription } from '../../../hooks/useSubscription';
import { formatCount } from '../../../utils/formatNumber';
import { AppText } from '../../common/AppText';
import { AsyncContent } from '../../common/AsyncContent';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Skeleton } from '../../common/Skeleton';
import { useStyles } from './styles';

const STATUSES = ['joined', 'sent', 'queued', 'uninvited', 'refused'] as const;

function JoinedFigures({ counts, remindableCount }: InvitationSummary): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const statuses = STATUSES.filter((status) => counts[status] > 0);
  const totalCount = sum(Object.values(counts));
  const actions = [
    { type: 'invitation', count: counts.uninvited, variant: 'primary' },
    { type: 'invitationReminder', count: remindableCount, variant: 'secondary' },
  ] as const;

  return (
    <View style={styles.card}>
      <View accessible style={styles.wrappingLine}>
        <AppText variant="title">{formatCount(counts.joined)}</AppText>
        <AppText variant="small" color="textSecondary" style={styles.title}>
          {t('admin.invitations.joined.total', { count: counts.joined, totalCount })}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {statuses.map((status) => (
          <View key={status} style={[styles.segment, styles[status], { flex: counts[status] }]} />
        ))}
      </View>
      {statuses.map((status) => (
        <View key={status} accessible style={styles.line}>
          <View style={[styles.dot, styles[status]]} />
          <AppText style={styles.fill}>{t(`admin.invitations.joined.statuses.${status}`)}</AppText>
          <AppText weight="semibold">{formatCount(counts[status])}</AppText>
        </View>
      ))}
      {actions.map(
        ({ type, count, variant }) =>
          count > 0 && (
            <Button
              key={type}
              variant={variant}
              label={t(`admin.invitations.${type}.submit`, { count })}
              isCompact
              onPress={() => navigation.navigate('InvitationForm', { type })}
              style={styles.action}
            />
          ),
      )}
      {counts.sent > 0 && remindableCount === 0 && (
        <AppText variant="small" color="textSecondary">
          {t('admin.invitations.joined.reminderHint')}
        </AppText>
      )}
    </View>
  );
}

export function JoinedCard({
  summary,
}: {
  summary: Subscription<InvitationSummary>;
}): ReactElement {
  return (
    <Card>
      <AsyncContent isInline result={summary} skeleton={<Skeleton count={2} />}>
        {(value) => <JoinedFigures {...value} />}
      </AsyncContent>
    </Card>
  );
}
