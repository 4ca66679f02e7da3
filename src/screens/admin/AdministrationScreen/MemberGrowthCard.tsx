import { countWeeklyJoins, STATISTICS_WEEK_COUNT } from '@clubroom/domain';
import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { BarChart } from '../../../components/common/BarChart';
import { CardSection } from '../../../components/common/CardSection';
import { FigureRow } from '../../../components/common/FigureRow';
import { Skeleton } from '../../../components/common/Skeleton';
import { useDirectoryStatus } from '../../../hooks/members/useDirectoryStatus';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useNow } from '../../../hooks/useNow';

export function MemberGrowthCard(): ReactElement {
  const { t } = useTranslation();
  const directory = useDirectoryStatus();
  const members = useMemberSearch('', { shouldIncludeUnlisted: true });
  const joinCounts = countWeeklyJoins(members, STATISTICS_WEEK_COUNT, useNow());
  const figures = [
    { name: 'members', count: members.length },
    { name: 'joined', count: sum(joinCounts) },
    { name: 'lastWeek', count: joinCounts.at(-1) ?? 0 },
  ] as const;

  return (
    <CardSection title={t('admin.growth.title', { weekCount: STATISTICS_WEEK_COUNT })}>
      <AsyncContent isInline result={directory} skeleton={<Skeleton count={2} />}>
        {() => (
          <>
            <FigureRow
              figures={figures.map(({ name, count }) => ({
                count,
                label: t(`admin.growth.${name}`, { count }),
              }))}
            />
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
