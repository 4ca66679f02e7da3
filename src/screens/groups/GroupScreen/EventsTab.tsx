import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Skeleton } from '../../../components/common/Skeleton';
import { EventCard } from '../../../components/events/EventCard';
import { useUpcomingEvents } from '../../../hooks/events/useUpcomingEvents';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from './styles';

export function EventsTab({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const events = useUpcomingEvents({ groupId }, nowMs);
  return (
    <AsyncContent
      result={events}
      skeleton={<Skeleton variant="tiles" />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('events.list.emptyTitle')}
          message={t('events.list.emptyMessage')}
        />
      }
    >
      {(items) => (
        <AppList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.column}>
              <EventCard event={item} nowMs={nowMs} />
            </View>
          )}
          ListHeaderComponent={<View style={styles.listHeader} />}
          ListFooterComponent={
            <View style={[styles.column, styles.listFooter]}>
              {events.boundaryEvent && <Notice message={t('events.list.laterEvents')} />}
            </View>
          }
        />
      )}
    </AsyncContent>
  );
}
