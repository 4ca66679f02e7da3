import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduledNews } from '../../hooks/feed/useScheduledNews';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatDateTime } from '../../utils/formatDate';
import { Card } from '../common/Card';
import { NavigationRow } from '../common/NavigationRow';
import { FeedCell } from './FeedCell';

/** For organization admins. */
export function ScheduledNewsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useScheduledNews().value ?? [];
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
  if (!useScheduledNews().value?.length) return null;
  return (
    <FeedCell>
      <Card isPadded={false}>
        <ScheduledNewsRow />
      </Card>
    </FeedCell>
  );
}
