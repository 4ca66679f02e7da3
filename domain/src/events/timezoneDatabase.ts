import type { Moment } from 'moment';
import moment from 'moment-timezone/moment-timezone';
import timezoneData from './timezoneData.json';

moment.tz.load(timezoneData);

/** `moment.tz` with the rules of the years that events can have. All years would add 0.6 MB. */
export const timezoneDatabase = moment.tz;

/** `time` is epoch ms, or an ISO 8601 wall-clock time in `timezone`. */
export function createZonedMoment(time: number | string, timezone: string): Moment {
  return timezoneDatabase(time, timezone);
}
