import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { newsApi } from '../../api/news.api';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import { formatDateTime } from '../../utils/formatDate';
import { Card } from '../common/Card';
import { NavigationRow } from '../common/NavigationRow';
import { FeedCell } from './FeedCell';

/** For organization admins. It shows nothing while no news is scheduled. */
export function ScheduledNewsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { value: items = [] } = useSubscription(newsApi.endpoints.listScheduledNews, undefined);
  const [nextNews] = items;
  if (!nextNews) return null;
  const heldCount = items.filter(({ holdReason }) => holdReason !== null).length;
  const time = formatDateTime(nextNews.publishAt);
  return (
    <FeedCell>
      <Card isPadded={false}>
        <NavigationRow
          icon="time-outline"
          tint={heldCount > 0 ? 'amber' : undefined}
          title={t('news.scheduled.title')}
          subtitle={
            heldCount > 0
              ? t('news.scheduled.heldSummary', { count: heldCount })
              : t('news.scheduled.summary', { count: items.length, time })
          }
          onPress={() => navigation.navigate('ScheduledNews')}
        />
      </Card>
    </FeedCell>
  );
}
