import type { InvitationSummary } from '@clubroom/domain';
import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Subscription } from '../../../hooks/useSubscription';
import { AppText } from '../../common/AppText';
import { AsyncContent } from '../../common/AsyncContent';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Skeleton } from '../../common/Skeleton';
import { StatusBreakdown } from '../StatusBreakdown';
import { useStyles } from './styles';

const SEGMENTS = [
  { status: 'joined', color: 'primaryText' },
  { status: 'sent', color: 'primaryBorder' },
  { status: 'queued', color: 'borderStrong' },
  { status: 'uninvited', color: 'border' },
  { status: 'refused', color: 'accent' },
] as const;

function JoinedFigures({ counts, remindableCount }: InvitationSummary): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const totalCount = sum(Object.values(counts));
  const actions = [
    { type: 'invitation', count: counts.uninvited, variant: 'primary' },
    { type: 'invitationReminder', count: remindableCount, variant: 'secondary' },
  ] as const;

  return (
    <View style={styles.card}>
      <StatusBreakdown
        count={counts.joined}
        caption={t('admin.invitations.joined.total', { count: counts.joined, totalCount })}
        segments={SEGMENTS.map(({ status, color }) => ({
          label: t(`admin.invitations.joined.statuses.${status}`),
          count: counts[status],
          color,
        }))}
      />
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
