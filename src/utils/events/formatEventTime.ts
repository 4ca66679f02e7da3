import { createZonedMoment, getEventDateRange, type EventSchedule } from '@clubroom/domain';
import moment, { type Moment } from 'moment';
import { i18n } from '../../i18n';
import { getTimeFormat } from '../deviceCalendar';
import { formatTime } from '../formatDate';
import { getTimezoneCity } from './timezones';

const FULL_DATE_FORMAT = 'dddd D MMMM YYYY';
const SHORT_DATE_FORMAT = 'ddd D MMM';

export function isInCurrentYear(date: Moment): boolean {
  return date.year() === moment().year();
}

function getShortDateFormat(dates: Moment[]): string {
  return SHORT_DATE_FORMAT + (dates.every(isInCurrentYear) ? '' : ' YYYY');
}

function getDays(event: EventSchedule): [first: Moment, last: Moment] {
  const { firstDate, lastDate } = getEventDateRange(event);
  return [moment(firstDate), moment(lastDate)];
}

function formatRange(start: Moment, end: Moment, format: string): string {
  if (start.isSame(end, 'minute')) return start.format(format);
  return i18n.t('events.time.range', { start: start.format(format), end: end.format(format) });
}

/** An event that ends at midnight counts as a single day. */
function isSingleDay(start: Moment, end: Moment): boolean {
  return end.isSameOrBefore(start.clone().add(1, 'day').startOf('day'));
}

function formatDatesAndTimes(start: Moment, end: Moment, dateFormat: string): string {
  if (!isSingleDay(start, end)) return formatRange(start, end, `${dateFormat}, ${getTimeFormat()}`);
  const time = formatRange(start, end, getTimeFormat());
  return i18n.t('events.time.dateAndTime', { date: start.format(dateFormat), time });
}

function formatZonedRange(
  start: Moment,
  end: Moment,
  dateFormat: string,
  timezone: string,
): string {
  const time = formatDatesAndTimes(start, end, dateFormat);
  return i18n.t('events.time.inZone', { time, zone: getTimezoneCity(timezone) });
}

/** "Saturday 9 January 2027". */
export function formatFullDate(date: string | number): string {
  return moment(date).format(FULL_DATE_FORMAT);
}

/** "29 – 31 January 2027": a month or year that both days share is written once. */
function formatDateRange(firstDay: Moment, lastDay: Moment): string {
  if (firstDay.isSame(lastDay, 'day')) return firstDay.format(FULL_DATE_FORMAT);
  const month = firstDay.isSame(lastDay, 'month') ? '' : ' MMMM';
  const year = firstDay.isSame(lastDay, 'year') ? '' : ' YYYY';
  return i18n.t('events.time.range', {
    start: firstDay.format(`D${month}${year}`),
    end: lastDay.format('D MMMM YYYY'),
  });
}

/** "09:00", "All day", or "17:00 until 7 Feb" for an event of several days. */
export function formatEventStart(event: EventSchedule): string {
  const { firstDate, lastDate } = getEventDateRange(event);
  const time = event.isAllDay ? i18n.t('events.time.allDay') : formatTime(event.startsAt);
  if (firstDate === lastDate) return time;
  const lastDay = moment(lastDate);
  const date = lastDay.format(lastDay.isSame(firstDate, 'year') ? 'D MMM' : 'D MMM YYYY');
  return i18n.t('events.time.until', { time, date });
}

/** "Sat 9 Jan, 09:00". */
export function formatEventDateAndStart(event: EventSchedule): string {
  const [firstDay] = getDays(event);
  const date = firstDay.format(getShortDateFormat([firstDay]));
  return i18n.t('events.time.dateAndTime', { date, time: formatEventStart(event) });
}

/** Returns the dates and times in the device's zone, and in the event's where those differ. */
export function formatEventPeriod(event: EventSchedule): {
  dates: string;
  times: string;
  zonedTimes: string | null;
} {
  if (event.isAllDay) {
    const times = i18n.t('events.time.allDay');
    return { dates: formatDateRange(...getDays(event)), times, zonedTimes: null };
  }
  const { startsAt, endsAt, timezone } = event;
  const [start, end] = [moment(startsAt), moment(endsAt)];
  const [zonedStart, zonedEnd] = [
    createZonedMoment(startsAt, timezone),
    createZonedMoment(endsAt, timezone),
  ];
  const hasSameOffsets =
    start.utcOffset() === zonedStart.utcOffset() && end.utcOffset() === zonedEnd.utcOffset();
  const hasOneDate = isSingleDay(start, end);
  return {
    dates: formatDateRange(start, hasOneDate ? start : end),
    times: formatRange(start, end, hasOneDate ? getTimeFormat() : `ddd ${getTimeFormat()}`),
    zonedTimes: hasSameOffsets
      ? null
      : formatZonedRange(zonedStart, zonedEnd, SHORT_DATE_FORMAT, timezone),
  };
}

/** "Sun 28 Mar, 19:00 – 21:00 in Berlin", with the year unless it is the current one. */
export function formatZonedPeriod(event: EventSchedule): string {
  if (event.isAllDay) {
    const days = getDays(event);
    return formatRange(...days, getShortDateFormat(days));
  }
  const { startsAt, endsAt, timezone } = event;
  const [start, end] = [createZonedMoment(startsAt, timezone), createZonedMoment(endsAt, timezone)];
  return formatZonedRange(start, end, getShortDateFormat([start, end]), timezone);
}
