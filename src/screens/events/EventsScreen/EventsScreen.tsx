import type { OrganizationEvent } from '@clubroom/domain';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { EventCard } from '../../../components/events/EventCard';
import { useCreateEventAction } from '../../../components/events/useCreateEventAction';
import { UnsentNotice } from '../../../components/outbox/UnsentNotice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { EventListHeader } from './EventListHeader';
import { useStyles } from './styles';
import { useEventCalendar } from './useEventCalendar';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const calendar = useEventCalendar(nowMs);
  const createAction = useCreateEventAction(
    calendar.filter?.groupId ?? null,
    calendar.selectedDate,
  );
  const listRef = useRef<FlatList<OrganizationEvent>>(null);
  useScrollToTop(listRef);

  const todayAction = {
    icon: 'today-outline',
    label: t('events.list.goToToday'),
    onPress: () => calendar.showMonth(calendar.currentMonth),
  } as const;

  return (
    <Screen
      title={t('events.list.title')}
      hasLargeTitle
      actions={calendar.month === calendar.currentMonth ? [] : [todayAction]}
      primaryAction={createAction}
    >
      <UnsentNotice />
      <FlatList
        ref={listRef}
        data={calendar.list.value}
        renderItem={({ item }) => <EventCard event={item} nowMs={nowMs} isGroupNamed />}
        // Each mounted card holds a live query for the member's RSVPs.
        windowSize={3}
        ListHeaderComponent={<EventListHeader calendar={calendar} />}
        ListFooterComponent={
          <>
            {calendar.hasLaterEvents && (
              <Notice message={t('events.list.laterEvents')} style={styles.inset} />
            )}
            <Button
              variant="text"
              icon="calendar-outline"
              label={t('calendarSubscription.title')}
              isCompact
              onPress={() => navigation.navigate('CalendarSubscription')}
            />
          </>
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
