import { DAY_MS, HOUR_MS, ISO_TIME_FORMAT, MINUTE_MS } from '@clubroom/domain';
import moment from 'moment';
import { i18n } from '../i18n';
import { getTimeFormat } from './deviceCalendar';

const WEEK_DAY_COUNT = 7;

export function countCalendarDaysSince(epochMs: number, nowMs: number): number {
  return moment(nowMs).startOf('day').diff(moment(epochMs).startOf('day'), 'days');
}

/** "18:42" or "6:42 PM". */
export function formatTime(epochMs: number): string {
  return moment(epochMs).format(getTimeFormat());
}

/** `time` is `HH:mm`. */
export function formatTimeOfDay(time: string): string {
  return moment.utc(time, ISO_TIME_FORMAT).format(getTimeFormat());
}

/** "Fri 18 Dec 2026", for a `date` in `YYYY-MM-DD`. */
export function formatPickerDate(date: string): string {
  return moment.utc(date).format('ddd D MMM YYYY');
}

/** "18 Dec 2026", for a `date` in `YYYY-MM-DD`. */
export function formatFilterDate(date: string): string {
  return moment.utc(date).format('D MMM YYYY');
}

/** "18 December 2026". */
export function formatDate(epochMs: number): string {
  return moment(epochMs).format('D MMMM YYYY');
}

/** "18 Dec 2026, 18:42". */
export function formatDateTime(epochMs: number): string {
  return moment(epochMs).format(`D MMM YYYY, ${getTimeFormat()}`);
}

/** "March 2024". */
export function formatMonthYear(epochMs: number): string {
  return moment(epochMs).format('MMMM YYYY');
}

/** "28 Dec", with the year once the date is 11 months before `nowMs`. */
function formatShortDate(epochMs: number, nowMs: number): string {
  const isRecent = moment(nowMs).diff(epochMs, 'months') < 11;
  return moment(epochMs).format(isRecent ? 'D MMM' : 'D MMM YYYY');
}

/** "18:42" today, "Tue" within a week, otherwise "28 Dec". */
export function formatChatListDate(epochMs: number, nowMs: number): string {
  const dayCount = countCalendarDaysSince(epochMs, nowMs);
  if (dayCount <= 0) return formatTime(epochMs);
  return dayCount < WEEK_DAY_COUNT
    ? moment(epochMs).format('ddd')
    : formatShortDate(epochMs, nowMs);
}

/** "Today", "Yesterday", "Tuesday" within a week, otherwise "18 December 2026". */
export function formatDaySeparator(epochMs: number, nowMs: number): string {
  const dayCount = countCalendarDaysSince(epochMs, nowMs);
  if (dayCount <= 0) return i18n.t('common.dates.today');
  if (dayCount === 1) return i18n.t('common.dates.yesterday');
  return dayCount < WEEK_DAY_COUNT ? moment(epochMs).format('dddd') : formatDate(epochMs);
}

/** "now", "5 min", "2 h", "3 d", and after a week "28 Dec". */
export function formatRelativeTime(epochMs: number, nowMs: number): string {
  const elapsedMs = nowMs - epochMs;
  const countUnits = (unitMs: number) => ({ count: Math.floor(elapsedMs / unitMs) });
  if (elapsedMs < MINUTE_MS) return i18n.t('common.dates.now');
  if (elapsedMs < HOUR_MS) return i18n.t('common.dates.minutes', countUnits(MINUTE_MS));
  if (elapsedMs < DAY_MS) return i18n.t('common.dates.hours', countUnits(HOUR_MS));
  if (elapsedMs < WEEK_DAY_COUNT * DAY_MS) return i18n.t('common.dates.days', countUnits(DAY_MS));
  return formatShortDate(epochMs, nowMs);
}

/** "2 days ago" or "in 6 days". */
export function formatTimeDistance(epochMs: number, nowMs: number): string {
  return moment(epochMs).from(nowMs);
}

/** "0:24". */
export function formatDuration(durationMs: number): string {
  return moment.utc(durationMs).format('m:ss');
}
