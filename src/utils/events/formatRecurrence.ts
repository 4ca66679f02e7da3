import { getWeekdayOrdinal, type EventSeries, type RecurrenceFrequency } from '@clubroom/domain';
import moment from 'moment';
import { i18n } from '../../i18n';
import { isInCurrentYear } from './formatEventTime';

const SHORTEST_MONTH_DAY_COUNT = 28;

/** "Monthly on the first Tuesday", for an event on `date`. */
export function formatFrequency(frequency: RecurrenceFrequency, date: string): string {
  return i18n.t(`series.frequencies.${frequency}`, {
    day: moment(date).format('Do'),
    weekday: moment(date).format('dddd'),
    position: i18n.t(`series.positions.week${getWeekdayOrdinal(date)}`),
  });
}

export function formatFrequencyHint(
  frequency: RecurrenceFrequency,
  date: string,
): string | undefined {
  const day = moment(date);
  return frequency === 'monthlyByDate' && day.date() > SHORTEST_MONTH_DAY_COUNT
    ? i18n.t('series.shortMonthHint', { day: day.format('Do') })
    : undefined;
}

/** "Every week until 29 Jun". */
export function formatSeries({ recurrence, date }: EventSeries): string {
  const untilDay = moment(recurrence.untilDate);
  return i18n.t('series.summary', {
    frequency: formatFrequency(recurrence.frequency, date),
    date: untilDay.format(isInCurrentYear(untilDay) ? 'D\u00A0MMM' : 'D\u00A0MMM\u00A0YYYY'),
  });
}
