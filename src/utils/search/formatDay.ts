import moment from 'moment';

/** Formats `day` (`YYYY-MM-DD`) as "18 Dec 2026". */
export function formatDay(day: string): string {
  return moment(day).format('D MMM YYYY');
}
