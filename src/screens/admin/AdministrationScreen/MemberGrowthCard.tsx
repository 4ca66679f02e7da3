import { countWeeklyJoins } from '@clubroom/domain';
import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { BarChart } from '../../../components/common/BarChart';
import { CardSection } from '../../../components/common/CardSection';
import { Skeleton } from '../../../components/common/Skeleton';
import { useDirectoryStatus } from '../../../hooks/members/useDirectoryStatus';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

const WEEK_COUNT = 12;

export function MemberGrowthCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const directory = useDirectoryStatus();
  const members = useMemberSearch('', { shouldIncludeUnlisted: true });
  const joinCounts = countWeeklyJoins(members, WEEK_COUNT, useNow());
  const figures = [
    { name: 'members', count: members.length },
    { name: 'joined', count: sum(joinCounts) },
    { name: 'lastWeek', count: joinCounts.at(-1) ?? 0 },
  ] as const;

  return (
    <CardSection title={t('admin.growth.title', { weekCount: WEEK_COUNT })}>
      <AsyncContent isInline result={directory} skeleton={<Skeleton count={2} />}>
        {() => (
          <>
            <View style={styles.figures}>
              {figures.map(({ name, count }) => (
                <View key={name} accessible style={styles.figure}>
                  <AppText variant="title">{formatCount(count)}</AppText>
                  <AppText variant="caption" color="textSecondary">
                    {t(`admin.growth.${name}`, { count })}
                  </AppText>
                </View>
              ))}
            </View>
            <BarChart
              values={joinCounts}
              label={t('admin.growth.chart', { counts: joinCounts.join(', ') })}
            />
          </>
        )}
      </AsyncContent>
    </CardSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginBottom: spacing.md,
  },
  figure: { flexGrow: 1 },
}));
