import { keyBy } from 'es-toolkit/array/keyBy';
import { z } from 'zod';
import type { OrganizationEvent } from '../events/event';
import type { Allocation } from './allocation';
import type { Rsvp, RsvpChoice, RsvpStatus } from './rsvp';

/** An organizer's record that a member attended. */
export const checkInSchema = z.object({ eventId: z.string(), memberId: z.string() });

/** An RSVP, combined with its allocation. */
export interface RsvpState {
  /** `pending` is a `going` RSVP that awaits its allocation. */
  status: RsvpStatus | 'waitlisted' | 'pending';
  /** Includes `waitingGuestCount`. */
  guestCount: number;
  /** The guests of a seated member who are on the waitlist. */
  waitingGuestCount: number;
  waitlistPosition: number | null;
}

type CapacitySource = Pick<OrganizationEvent, 'rsvpSettings' | 'occupancy'>;

export function getRsvpState(
  { rsvpSettings }: CapacitySource,
  { status, guestCount }: RsvpChoice,
  allocation: Allocation | null | undefined,
): RsvpState {
  const state = { status, guestCount, waitingGuestCount: 0, waitlistPosition: null };
  if (status !== 'going' || rsvpSettings.capacity === null) return state;
  if (!allocation) return { ...state, status: 'pending' };
  const { requestedCount, seatCount, waitlistPosition } = allocation;
  return seatCount === 0
    ? { ...state, waitlistPosition, status: 'waitlisted' }
    : { ...state, waitlistPosition, waitingGuestCount: requestedCount - seatCount };
}

export function mapRsvpStatesByMemberId(
  event: CapacitySource,
  rsvps: Rsvp[],
  allocations: Allocation[],
): Map<string, RsvpState> {
  const allocationsByMemberId = keyBy(allocations, ({ memberId }) => memberId);
  return new Map(
    rsvps.map((rsvp) => [
      rsvp.memberId,
      getRsvpState(event, rsvp, allocationsByMemberId[rsvp.memberId]),
    ]),
  );
}

/** Returns Infinity for an event without a capacity. */
export function countFreeSeats({ rsvpSettings, occupancy }: CapacitySource): number {
  return Math.max(0, (rsvpSettings.capacity ?? Infinity) - (occupancy?.seatCount ?? 0));
}
