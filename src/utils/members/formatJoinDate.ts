import { DAY_MS, isNewMember, ISO_DATE_FORMAT, UNKNOWN_JOINED_AT } from '@clubroom/domain';
import moment, { type Moment } from 'moment';
import { i18n } from '../../i18n';
import type { MemberSummary } from '../../types/MemberSummary';

const RECENT_DAY_COUNT = 7;

type JoinDate = Pick<MemberSummary, 'joinedAt' | 'isJoinYearOnly'>;

/** A roster date or join year is stored as midnight UTC, and names the same day in every zone. */
export function getJoinDay(joinedAt: number): Moment {
  return joinedAt % DAY_MS === 0
    ? moment.utc(joinedAt).local(true)
    : moment(joinedAt).startOf('day');
}

/** The year of `getJoinDay`, which is too slow to call for every member. */
export function getJoinYear(joinedAt: number): number {
  const date = new Date(joinedAt);
  return joinedAt % DAY_MS === 0 ? date.getUTCFullYear() : date.getFullYear();
}

function isFutureDay(day: Moment, nowMs: number): boolean {
  return day.format(ISO_DATE_FORMAT) > moment(nowMs).format(ISO_DATE_FORMAT);
}

/**
 * "Joins 1 March", "Joined 2 days ago" or "Joined 18 December" for a new member, otherwise "Member
 * since Mar 2024" or "Member since 1998". In the compact `context`: "2 days ago", "18 Dec", "Since
 * Mar 2024". Empty if `joinedAt` is null.
 */
export function formatJoinDate(
  { joinedAt, isJoinYearOnly }: JoinDate,
  nowMs = Date.now(),
  context?: 'compact',
): string {
  if (joinedAt === null) return '';
  if (joinedAt === UNKNOWN_JOINED_AT) return i18n.t('members.joinDate.unknown');
  const joinDay = getJoinDay(joinedAt);
  if (!isNewMember(joinedAt, nowMs)) {
    const date = joinDay.format(isJoinYearOnly ? 'YYYY' : 'MMM YYYY');
    return i18n.t('members.joinDate.since', { context, date });
  }
  const dayFormat = context === 'compact' ? 'D MMM' : 'D MMMM';
  if (isFutureDay(joinDay, nowMs)) {
    const date = joinDay.format(joinDay.isSame(nowMs, 'year') ? dayFormat : `${dayFormat} YYYY`);
    return i18n.t('members.joinDate.future', { date });
  }
  const dayCount = moment(nowMs).diff(joinDay, 'days');
  if (dayCount === 0) return i18n.t('members.joinDate.today', { context });
  if (dayCount === 1) return i18n.t('members.joinDate.yesterday', { context });
  if (dayCount < RECENT_DAY_COUNT)
    return i18n.t('members.joinDate.daysAgo', { context, count: dayCount });
  return i18n.t('members.joinDate.onDay', { context, date: joinDay.format(dayFormat) });
}

/** "Joining soon" for a future day, "This week" for the last seven days, otherwise "December". */
export function formatJoinPeriod(joinedAt: number, nowMs: number): string {
  const joinDay = getJoinDay(joinedAt);
  if (isFutureDay(joinDay, nowMs)) return i18n.t('members.joinDate.futurePeriod');
  return moment(nowMs).diff(joinDay, 'days') < RECENT_DAY_COUNT
    ? i18n.t('members.joinDate.thisWeek')
    : joinDay.format('MMMM');
}
