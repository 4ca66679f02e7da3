import moment from 'moment-timezone/moment-timezone';
import timezoneData from './timezoneData.json';

moment.tz.load(timezoneData);

/** `moment.tz` with the rules of the years that events can have. All years would add 0.6 MB. */
export const zonedMoment = moment.tz;
