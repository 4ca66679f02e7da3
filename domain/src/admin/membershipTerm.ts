import { z } from 'zod';
import { toIsoDate } from '../events/eventDates';
import { DAY_MS } from '../time';

/** A membership is due for this many days before it ends. */
export const RENEWAL_PERIOD_DAYS = 30;
export const GRACE_PERIOD_OPTIONS = [7, 30, 90] as const;

/** Why a membership of the organization ended. A suspension is a sanction, and ends none. */
export const endReasonSchema = z.enum(['lapsed', 'left', 'deceased']);

/** Without the document, no membership ends automatically. */
export const renewalSettingsSchema = z.object({
  /** An overdue membership lapses after this many days, or never if null. */
  gracePeriodDays: z.literal(GRACE_PERIOD_OPTIONS).nullable(),
});

export type EndReason = z.infer<typeof endReasonSchema>;
export type GracePeriodDays = z.infer<typeof renewalSettingsSchema>['gracePeriodDays'];

interface MembershipTerm {
  memberUntil: string | null;
  endReason: EndReason | null;
  endedMemberUntil?: string | null;
  remindedAt?: number;
}

/** Returns the reason that `status`, a cell of a spreadsheet's status column, stands for. */
export function inferEndReason(status: string): EndReason {
  if (/deceased|died|verstorben|overleden/i.test(status)) return 'deceased';
  return /lapsed|expired|unpaid/i.test(status) ? 'lapsed' : 'left';
}

export function getMembershipStatus(
  { memberUntil, endReason }: MembershipTerm,
  nowMs: number,
): 'current' | 'due' | 'overdue' | EndReason {
  if (endReason !== null) return endReason;
  if (memberUntil === null) return 'current';
  if (memberUntil < toIsoDate(nowMs)) return 'overdue';
  return memberUntil <= toIsoDate(nowMs + RENEWAL_PERIOD_DAYS * DAY_MS) ? 'due' : 'current';
}

/** Returns false within a day of `remindedAt`. */
export function isRenewalReminderDue(term: MembershipTerm, nowMs: number): boolean {
  const status = getMembershipStatus(term, nowMs);
  return (status === 'due' || status === 'overdue') && (term.remindedAt ?? 0) <= nowMs - DAY_MS;
}

/** Returns the earliest `memberUntil` that is still within `gracePeriodDays` at `nowMs`. */
export function getLapseCutoffDate(gracePeriodDays: number, nowMs: number): string {
  return toIsoDate(nowMs - gracePeriodDays * DAY_MS);
}

/** Each `memberUntil` lapses once, so the schedule never reverses an admin's restoration. */
export function shouldLapse(
  { memberUntil, endReason, endedMemberUntil }: MembershipTerm,
  cutoffDate: string,
): boolean {
  return (
    endReason === null &&
    memberUntil !== null &&
    memberUntil < cutoffDate &&
    memberUntil !== endedMemberUntil
  );
}

/** Returns true if `memberUntil` has advanced since the membership lapsed, and has not passed. */
export function isRenewed(
  { memberUntil, endReason, endedMemberUntil }: MembershipTerm,
  nowMs: number,
): boolean {
  return (
    endReason === 'lapsed' &&
    memberUntil !== null &&
    memberUntil >= toIsoDate(nowMs) &&
    memberUntil > (endedMemberUntil ?? '')
  );
}
