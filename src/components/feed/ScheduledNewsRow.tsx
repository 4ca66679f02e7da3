import type { ScheduledNews } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { newsApi } from '../../api/news.api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import { formatDateTime } from '../../utils/formatDate';
import { Card } from '../common/Card';
import { NavigationRow } from '../common/NavigationRow';
import { FeedCell } from './FeedCell';

function useScheduledNews(): ScheduledNews[] {
  return useSubscription(newsApi.endpoints.listScheduledNews, undefined).value ?? [];
}

/** For organization admins. */
export function ScheduledNewsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useScheduledNews();
  const [nextNews] = items;
  const heldCount = items.filter(({ holdReason }) => holdReason !== null).length;
  const summary =
    nextNews &&
    t('news.scheduled.summary', { count: items.length, time: formatDateTime(nextNews.publishAt) });
  return (
    <NavigationRow
      icon="time-outline"
      tint={heldCount > 0 ? 'amber' : undefined}
      title={t('news.scheduled.title')}
      subtitle={heldCount > 0 ? t('news.scheduled.heldSummary', { count: heldCount }) : summary}
      onPress={() => navigation.navigate('ScheduledNews')}
    />
  );
}

/** Renders nothing while no news is scheduled. */
export function ScheduledNewsCell(): ReactElement | null {
  if (useScheduledNews().length === 0) return null;
  return (
    <FeedCell>
      <Card isPadded={false}>
        <ScheduledNewsRow />
      </Card>
    </FeedCell>
  );
}
