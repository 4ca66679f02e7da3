import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactElement } from 'react';
import { Calendar } from 'react-native-calendars';
import { useTheme } from '../../../theme';
import { getFirstWeekday } from '../../../utils/deviceCalendar';
import { CalendarDay, type DayMarking } from './CalendarDay';
import { useStyles } from './styles';
import { WeekdayRow } from './WeekdayRow';

interface MonthCalendarProps {
  /** `YYYY-MM`. Dates are `YYYY-MM-DD`. */
  month: string;
  selectedDate: string | null;
  onSelectDate: (date: string) => void;
  eventCountsByDate?: Record<string, number>;
  minDate?: string;
  maxDate?: string;
}

export function MonthCalendar({
  month,
  selectedDate,
  onSelectDate,
  eventCountsByDate = {},
  ...dateLimits
}: MonthCalendarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const markings = mapValues(eventCountsByDate, (eventCount): DayMarking => ({ eventCount }));
  const selection = selectedDate && {
    [selectedDate]: { ...markings[selectedDate], selected: true },
  };
  return (
    <Calendar
      {...dateLimits}
      key={month}
      current={`${month}-01`}
      firstDay={getFirstWeekday()}
      hideExtraDays
      disableMonthChange
      markedDates={{ ...markings, ...selection }}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      customHeader={WeekdayRow}
      dayComponent={CalendarDay}
      style={styles.grid}
      theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
    />
  );
}
