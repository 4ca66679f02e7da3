import { parseDateOption, timezoneDatabase, type Poll } from '@clubroom/domain';
import moment from 'moment';
import { getTimeFormat } from './deviceCalendar';
import { isInCurrentYear } from './events/formatEventTime';
import { getTimezoneCity, isKnownTimezone } from './events/timezones';

const DEFAULT_POLL_DURATION_DAYS = 7;
const DEFAULT_CLOSING_HOUR = 20;
const DATE_FORMATS = { long: 'dddd D MMMM', short: 'ddd D MMM' };

function formatDay(day: moment.Moment, dateFormat: string, hasTime: boolean): string {
  const date = day.format(dateFormat + (isInCurrentYear(day) ? '' : ' YYYY'));
  return hasTime ? `${date}, ${day.format(getTimeFormat())}` : date;
}

/** "Tuesday 2 February" or "Tue 2 Feb, 19:00" for a date, and otherwise `option` itself. */
export function formatPollOption({ timezone }: Poll, option: string, isShort = false): string {
  const dateOption = timezone === null ? undefined : parseDateOption(option);
  if (dateOption === undefined) return option;
  const hasTime = dateOption.time !== undefined;
  // UTC has no daylight saving, so the device's zone cannot shift the displayed value.
  return formatDay(
    moment.utc(option),
    DATE_FORMATS[isShort || hasTime ? 'short' : 'long'],
    hasTime,
  );
}

/** "Fri 15 Jan, 20:00". */
export function formatClosingTime(closesAt: number): string {
  return formatDay(moment(closesAt), DATE_FORMATS.short, true);
}

/** Returns the city of the poll's zone if one of its times means another instant on this device. */
export function getForeignTimezoneCity({ options, timezone }: Poll): string | null {
  if (!isKnownTimezone(timezone)) return null;
  const isForeign = (option: string): boolean =>
    parseDateOption(option)?.time !== undefined &&
    !timezoneDatabase(option, timezone).isSame(moment(option));
  return options.some(isForeign) ? getTimezoneCity(timezone) : null;
}

export function getDefaultClosingTime(): number {
  const day = moment().add(DEFAULT_POLL_DURATION_DAYS, 'days');
  return day.hour(DEFAULT_CLOSING_HOUR).startOf('hour').valueOf();
}
