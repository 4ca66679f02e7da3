import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { Skeleton } from '../../../components/common/Skeleton';
import { useScheduledNews } from '../../../hooks/feed/useScheduledNews';
import { ScheduledNewsCard } from './ScheduledNewsCard';
import { useStyles } from './styles';

export function ScheduledNewsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const result = useScheduledNews();
  return (
    <Screen title={t('news.scheduled.title')}>
      <AsyncContent
        result={result}
        skeleton={<Skeleton variant="cards" />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('news.scheduled.emptyTitle')}
            message={t('news.scheduled.emptyMessage')}
          />
        }
      >
        {(items) => (
          <AppList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ScheduledNewsCard news={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
