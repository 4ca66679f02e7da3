import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Skeleton } from '../../../components/common/Skeleton';
import { MonthCalendar } from '../../../components/events/MonthCalendar/MonthCalendar';
import { MonthHeader } from '../../../components/events/MonthCalendar/MonthHeader';
import { formatFullDate } from '../../../utils/events/formatEventTime';
import { EventFilterChip } from './EventFilterChip';
import { useStyles } from './styles';
import type { EventCalendar } from './useEventCalendar';

/** The calendar, the list's heading, and the list's loading, error and empty states. */
export function EventListHeader({ calendar }: { calendar: EventCalendar }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { month, selectedDate, toggleDate } = calendar;
  const emptyKey = selectedDate ? 'emptyDay' : 'empty';
  return (
    <>
      <View style={styles.calendarFrame}>
        <Card isPadded={false} style={styles.calendar}>
          <MonthHeader month={month} onMonthChange={calendar.showMonth} />
          <MonthCalendar
            month={month}
            selectedDate={selectedDate}
            onSelectDate={toggleDate}
            eventCountsByDate={calendar.eventCountsByDate}
          />
        </Card>
      </View>
      <View style={styles.heading}>
        <SectionHeading
          title={selectedDate ? formatFullDate(selectedDate) : t('events.list.upcoming')}
          isPadded={false}
        />
        <View style={styles.controls}>
          {selectedDate !== null && (
            <Button
              label={t('events.list.showUpcoming')}
              variant="text"
              isCompact
              onPress={() => toggleDate(selectedDate)}
            />
          )}
          <EventFilterChip filter={calendar.filter} setFilter={calendar.setFilter} />
        </View>
      </View>
      <AsyncContent
        result={calendar.list}
        isInline
        skeleton={<Skeleton variant="tiles" />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(`events.list.${emptyKey}Title`)}
            message={t(`events.list.${emptyKey}Message`)}
          />
        }
      >
        {() => null}
      </AsyncContent>
    </>
  );
}
