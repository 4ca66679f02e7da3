import {
  allocateSeats,
  collections,
  createSeatRequest,
  DEFAULT_RSVP_SETTINGS,
  HOUR_MS,
  MINUTE_MS,
  RSVP_STATUSES,
  type Allocation,
  type Rsvp,
  type RsvpStatus,
} from '@clubroom/domain';
import { countBy, sumBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { TEST_LOGINS } from '../testLogins/testLogins';
import type { SampleEvent } from './sampleEvents';
import type { DocumentEntry } from './writeDocuments';

const STATUS_CYCLE: RsvpStatus[] = ['going', 'going', 'going', 'maybe', 'going', ...RSVP_STATUSES];
const GUEST_INTERVAL = 5;

function createRsvps({ id: eventId, rsvpOptions }: SampleEvent, otherMemberIds: string[]): Rsvp[] {
  const { count, memberLogin, settings } = rsvpOptions;
  const choices = otherMemberIds.slice(0, count).map((memberId, index) => {
    const status = STATUS_CYCLE[index % STATUS_CYCLE.length] ?? 'going';
    const hasGuest =
      !!settings?.maxGuestCount && status === 'going' && index % GUEST_INTERVAL === 0;
    return { memberId, status, guestCount: hasGuest ? 1 : 0 };
  });
  if (memberLogin)
    choices.push({ memberId: TEST_LOGINS.member.id, status: memberLogin, guestCount: 0 });
  return choices.map((choice, index) => ({
    ...choice,
    id: `${eventId}_${choice.memberId}`,
    eventId,
    answeredAt: Date.now() - (choices.length - index) * MINUTE_MS,
    updatedAt: 0,
  }));
}

function createOccupancy(allocations: Allocation[], capacity: number): object {
  const seatedMemberCount = allocations.filter(({ seatCount }) => seatCount > 0).length;
  return {
    capacity,
    seatCount: sumBy(allocations, ({ seatCount }) => seatCount),
    seatedMemberCount,
    waitlistCount: allocations.length - seatedMemberCount,
    allocatedAt: new Date(),
  };
}

/** Returns the RSVPs of `sample` with what their trigger derives, because seeding runs no trigger. */
export function createSampleRsvps(
  sample: SampleEvent,
  otherMemberIds: string[],
): { eventFields: object; documents: DocumentEntry[] } {
  const { id: eventId, rsvpOptions } = sample;
  const rsvps = createRsvps(sample, otherMemberIds);
  const rsvpSettings = { ...DEFAULT_RSVP_SETTINGS, ...rsvpOptions.settings };
  const { capacity } = rsvpSettings;
  const requests = rsvps
    .filter(({ status }) => status === 'going')
    .map((rsvp) => createSeatRequest(rsvp, undefined));
  const allocations = capacity === null ? [] : allocateSeats(requests, capacity);
  const updatedAt = FieldValue.serverTimestamp();
  const documents = [
    ...rsvps.map(({ id, ...rsvp }): DocumentEntry => [
      collections.rsvps.getDocumentPath(eventId, rsvp.memberId),
      { ...rsvp, answeredAt: new Date(rsvp.answeredAt), updatedAt },
    ]),
    ...allocations.map((allocation): DocumentEntry => [
      collections.allocations.getDocumentPath(eventId, allocation.memberId),
      {
        ...allocation,
        queuedAt: new Date(allocation.queuedAt),
        firstQueuedAt: new Date(allocation.firstQueuedAt),
        updatedAt,
      },
    ]),
  ];
  if (rsvpOptions.message) {
    const authorId = TEST_LOGINS.organizationAdmin.id;
    documents.push([
      collections.eventMessages.getDocumentPath(eventId),
      { eventId, authorId, text: rsvpOptions.message, createdAt: new Date(Date.now() - HOUR_MS) },
    ]);
  }
  return {
    documents,
    eventFields: {
      rsvpSettings,
      rsvpCounts: Object.assign(
        { going: 0, maybe: 0, no: 0 },
        countBy(rsvps, ({ status }) => status),
      ),
      occupancy: capacity && createOccupancy(allocations, capacity),
    },
  };
}
