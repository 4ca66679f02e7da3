import { DAY_MS, isNewMember } from '@clubroom/domain';
import moment, { type Moment } from 'moment';
import { i18n } from '../../i18n';
import type { MemberSummary } from '../../types/MemberSummary';

const RECENT_DAY_COUNT = 7;

type JoinDate = Pick<MemberSummary, 'joinedAt' | 'isJoinYearOnly'>;

/** A roster date or join year is stored as midnight UTC, and names the same day in every zone. */
function getJoinDay(joinedAt: number): Moment {
  return joinedAt % DAY_MS === 0
    ? moment.utc(joinedAt).local(true)
    : moment(joinedAt).startOf('day');
}

/** "Member since Mar 2024", or "Member since 1998". Empty if `joinedAt` is null. */
function formatMemberSince({ joinedAt, isJoinYearOnly }: JoinDate): string {
  if (joinedAt === null) return '';
  const date = getJoinDay(joinedAt).format(isJoinYearOnly ? 'YYYY' : 'MMM YYYY');
  return i18n.t('members.joinDate.since', { date });
}

/** "Joined 2 days ago" or "Joined 18 December" for a new member, otherwise "Member since …". */
export function formatJoinDate(member: JoinDate, nowMs = Date.now()): string {
  if (member.joinedAt === null || !isNewMember(member.joinedAt, nowMs)) {
    return formatMemberSince(member);
  }
  const joinDay = getJoinDay(member.joinedAt);
  const dayCount = moment(nowMs).diff(joinDay, 'days');
  if (dayCount <= 0) return i18n.t('members.joinDate.today');
  if (dayCount === 1) return i18n.t('members.joinDate.yesterday');
  return dayCount < RECENT_DAY_COUNT
    ? i18n.t('members.joinDate.daysAgo', { count: dayCount })
    : i18n.t('members.joinDate.onDay', { date: joinDay.format('D MMMM') });
}

/** "This week" for the last seven days, otherwise "December". */
export function formatJoinPeriod(joinedAt: number, nowMs: number): string {
  const joinDay = getJoinDay(joinedAt);
  return moment(nowMs).diff(joinDay, 'days') < RECENT_DAY_COUNT
    ? i18n.t('members.joinDate.thisWeek')
    : joinDay.format('MMMM');
}
