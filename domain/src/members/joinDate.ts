import { countBy } from 'es-toolkit/array/countBy';
import { DAY_MS, WEEK_MS } from '../time';
import type { Member } from './member';

export const NEW_MEMBER_PERIOD_DAYS = 90;
/** The `joinedAt` of an existing member without a date. It precedes every valid date. */
export const UNKNOWN_JOINED_AT = Date.UTC(1899, 0, 1);

type MemberDates = Pick<Member, 'joinedAt' | 'joinYear' | 'createdAt'>;

interface JoinDateSources extends Pick<Member, 'joinYear' | 'createdAt'> {
  /** The roster's date, as `YYYY-MM-DD`. */
  memberSince: string | null;
  isExistingMember?: boolean;
}

export function parseRosterDate(memberSince: string): number {
  return Date.parse(`${memberSince}T00:00:00Z`);
}

/** Returns `joinedAt` in epoch ms. A roster date or a join year starts at midnight UTC. */
export function getJoinedAt({
  memberSince,
  isExistingMember,
  joinYear,
  createdAt,
}: JoinDateSources): number {
  if (memberSince !== null) return parseRosterDate(memberSince);
  const isEarlierYear = joinYear !== null && joinYear < new Date(createdAt).getUTCFullYear();
  if (isEarlierYear) return Date.UTC(joinYear, 0, 1);
  return isExistingMember ? UNKNOWN_JOINED_AT : createdAt;
}

/** Returns true if `joinedAt` derives from the roster, so that `joinYear` has no effect. */
export function hasRosterDate({ joinedAt, joinYear, createdAt }: MemberDates): boolean {
  const isExistingMember = joinedAt === UNKNOWN_JOINED_AT;
  return joinedAt !== getJoinedAt({ memberSince: null, isExistingMember, joinYear, createdAt });
}

/** Returns true if the month and day of `joinedAt` are unknown. */
export function hasJoinYearOnly(member: MemberDates): boolean {
  return member.joinedAt !== member.createdAt && !hasRosterDate(member);
}

export function isNewMember(joinedAt: number, nowMs: number): boolean {
  return nowMs - joinedAt <= NEW_MEMBER_PERIOD_DAYS * DAY_MS;
}

/**
 * Counts the joins in each of the `weekCount` periods of 7 days that end at `nowMs`, oldest first.
 * A join of which only the year is known belongs to no week.
 */
export function countWeeklyJoins(
  members: readonly { joinedAt: number; isJoinYearOnly: boolean }[],
  weekCount: number,
  nowMs: number,
): number[] {
  const countsByAge: Partial<Record<number, number>> = countBy(
    members.filter(({ isJoinYearOnly }) => !isJoinYearOnly),
    ({ joinedAt }) => Math.floor((nowMs - joinedAt) / WEEK_MS),
  );
  return Array.from({ length: weekCount }, (_, index) => countsByAge[weekCount - 1 - index] ?? 0);
}
