import { STATISTICS_WEEK_COUNT, type Group } from '@clubroom/domain';
import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { BarChart } from '../../../components/common/BarChart';
import { CardSection } from '../../../components/common/CardSection';
import { FigureRow } from '../../../components/common/FigureRow';
import { Skeleton } from '../../../components/common/Skeleton';
import { useGroupStatistics } from '../../../hooks/groups/useGroupStatistics';
import { createStyles } from '../../../theme';

const CHART_NAMES = ['joinCounts', 'contentCounts'] as const;

export function StatisticsCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const result = useGroupStatistics(group);
  const createFigure = (name: 'members' | 'joins' | 'content', count: number) => ({
    count,
    label: t(`groups.overview.figures.${name}`, { count }),
  });
  return (
    <CardSection title={t('groups.overview.statistics', { weekCount: STATISTICS_WEEK_COUNT })}>
      <AsyncContent isInline result={result} skeleton={<Skeleton count={2} />}>
        {(statistics) => (
          <>
            <FigureRow
              figures={[
                createFigure('members', group.memberCount),
                createFigure('joins', sum(statistics.joinCounts)),
                createFigure('content', sum(statistics.contentCounts)),
              ]}
            />
            <View style={styles.charts}>
              {CHART_NAMES.map((name) => (
                <View key={name} style={styles.chart}>
                  <BarChart
                    values={statistics[name]}
                    label={t('groups.overview.chartLabel', {
                      title: t(`groups.overview.charts.${name}`),
                      counts: statistics[name].join(', '),
                    })}
                  />
                  <AppText aria-hidden variant="caption" color="textSecondary">
                    {t(`groups.overview.charts.${name}`)}
                  </AppText>
                </View>
              ))}
            </View>
          </>
        )}
      </AsyncContent>
    </CardSection>
  );
}

const useStyles = createStyles(({ isLargeText, spacing }) => ({
  charts: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.lg },
  chart: { flex: isLargeText ? undefined : 1, gap: spacing.xs },
}));
