import { sortBy } from 'es-toolkit/array/sortBy';
import { z } from 'zod';
import { timestampSchema } from '../time';
import type { Rsvp, RsvpChoice } from './rsvp';

/** The server's decision on a `going` RSVP to an event with a capacity. */
export const allocationSchema = z.object({
  eventId: z.string(),
  memberId: z.string(),
  requestedCount: z.number(),
  /** Between 0 and `requestedCount` only while the added guests of a seated member wait. */
  seatCount: z.number(),
  /** Starts at 1. Null if every requested seat is granted. */
  waitlistPosition: z.number().nullable(),
  /** The `answeredAt` that determines the order of the waitlist. */
  queuedAt: timestampSchema,
  /** `queuedAt` before any guest was added. A lower capacity unseats the latest first. */
  firstQueuedAt: timestampSchema,
});

export const allocationDocumentSchema = allocationSchema.extend({
  id: z.string(),
  updatedAt: timestampSchema.default(0),
});

/** The totals of an event's allocations. */
export const occupancySchema = z.object({
  /** The capacity for which they were computed. */
  capacity: z.number(),
  seatCount: z.number(),
  seatedMemberCount: z.number(),
  waitlistCount: z.number(),
  /** They reflect every RSVP that was written up to this time. */
  allocatedAt: timestampSchema,
});

export type Allocation = z.infer<typeof allocationSchema>;
type SeatRequest = Omit<Allocation, 'waitlistPosition'>;

export function countRequestedSeats(rsvp: RsvpChoice | null): number {
  return rsvp?.status === 'going' ? 1 + rsvp.guestCount : 0;
}

/** A rewritten RSVP keeps its position. Guests whom a seated member adds join the end of the queue. */
export function createSeatRequest(rsvp: Rsvp, stored: Allocation | undefined): SeatRequest {
  const requestedCount = countRequestedSeats(rsvp);
  const isNewRequest =
    !stored || (stored.waitlistPosition === null && requestedCount > stored.seatCount);
  return {
    eventId: rsvp.eventId,
    memberId: rsvp.memberId,
    requestedCount,
    seatCount: Math.min(stored?.seatCount ?? 0, requestedCount),
    queuedAt: isNewRequest ? rsvp.answeredAt : stored.queuedAt,
    firstQueuedAt: stored?.firstQueuedAt ?? rsvp.answeredAt,
  };
}

/**
 * Members keep the seats that they hold, as far as `capacity` allows. The free seats then go, in
 * order, to each request that fits as a whole.
 */
export function allocateSeats(requests: SeatRequest[], capacity: number): Allocation[] {
  let freeCount = capacity;
  let waitlistCount = 0;

  function takeSeats(count: number): boolean {
    const isAvailable = count <= freeCount;
    if (isAvailable) freeCount -= count;
    return isAvailable;
  }

  const retained = sortBy(requests, ['firstQueuedAt', 'memberId']).map((request) =>
    takeSeats(request.seatCount) ? request : { ...request, seatCount: 0 },
  );
  return sortBy(retained, ['queuedAt', 'memberId']).map((request) =>
    takeSeats(request.requestedCount - request.seatCount)
      ? { ...request, seatCount: request.requestedCount, waitlistPosition: null }
      : { ...request, waitlistPosition: ++waitlistCount },
  );
}
