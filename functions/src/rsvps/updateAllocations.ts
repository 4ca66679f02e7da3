import {
  allocateSeats,
  collections,
  createSeatRequest,
  eventSchema,
  type Allocation,
  type OrganizationEvent,
} from '@clubroom/domain';
import { chunk, differenceBy, isEqual, keyBy, sumBy } from 'es-toolkit';
import { FieldValue, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import { recordDeletions } from '../collections/recordDeletion';
import { parseDocument, toTimestamp } from '../core/documents';
import { retryOnConflict } from '../core/retryOnConflict';
import { enqueueNotification } from '../notifications/notificationQueue';
import { readAllocationInput, type AllocationInput } from './readAllocationInput';
import { withdrawRetainedRsvps } from './withdrawRsvps';

const MAX_RECIPIENTS_PER_NOTIFICATION = 2000;

interface RsvpChange {
  memberId: string;
  /** Epoch ms. Infinity for a deletion, which only its own trigger can apply. */
  committedAt: number;
}

function keyByMemberId(allocations: Allocation[]): Partial<Record<string, Allocation>> {
  return keyBy(allocations, ({ memberId }) => memberId);
}

function computeAllocations(
  { changedIds, rsvps, allocations, retained }: AllocationInput,
  capacity: number,
): Allocation[] {
  const stored = keyByMemberId(allocations);
  const changedRequests = rsvps
    .filter(({ status }) => status === 'going')
    .map((rsvp) => createSeatRequest(rsvp, stored[rsvp.memberId]));
  return allocateSeats(
    [...changedRequests, ...allocations.filter(({ memberId }) => !changedIds.has(memberId))],
    capacity - retained.seatCount,
  );
}

function writeAllocations(
  firestore: Firestore,
  batch: WriteBatch,
  before: Allocation[],
  after: Allocation[],
): void {
  const stored = keyByMemberId(before);
  const getReference = ({ eventId, memberId }: Allocation) =>
    firestore.doc(collections.allocations.getDocumentPath(eventId, memberId));
  for (const allocation of differenceBy(before, after, ({ memberId }) => memberId))
    batch.delete(getReference(allocation));
  for (const allocation of after.filter((next) => !isEqual(next, stored[next.memberId])))
    batch.set(getReference(allocation), {
      ...allocation,
      queuedAt: toTimestamp(allocation.queuedAt),
      firstQueuedAt: toTimestamp(allocation.firstQueuedAt),
      updatedAt: FieldValue.serverTimestamp(),
    });
}

/** A removed capacity needs no record, because the app ignores the allocations of such an event. */
async function recordWithdrawals(
  firestore: Firestore,
  batch: WriteBatch,
  before: Allocation[],
  after: Allocation[],
): Promise<void> {
  const withdrawals = differenceBy(before, after, ({ memberId }) => memberId);
  const memberIds = withdrawals.map(({ memberId }) => memberId);
  await recordDeletions(batch, firestore, collections.allocations, memberIds);
}

function enqueueSeatNotifications(
  firestore: Firestore,
  batch: WriteBatch,
  { id: eventId, groupId }: OrganizationEvent,
  before: Allocation[],
  after: Allocation[],
): void {
  const stored = keyByMemberId(before);
  const recipientsByType = {
    seatGranted: after.filter(({ memberId, seatCount }) => {
      const previous = stored[memberId];
      return !!previous?.waitlistPosition && seatCount > previous.seatCount;
    }),
    rsvpWaitlisted: after.filter(
      ({ memberId, seatCount }) => seatCount === 0 && stored[memberId]?.seatCount !== 0,
    ),
  };
  for (const type of ['seatGranted', 'rsvpWaitlisted'] as const) {
    for (const recipients of chunk(recipientsByType[type], MAX_RECIPIENTS_PER_NOTIFICATION)) {
      enqueueNotification({ firestore }, batch, {
        type,
        parameters: { eventId },
        audience: { type: 'members', memberIds: recipients.map(({ memberId }) => memberId) },
        actorId: null,
        groupId,
      });
    }
  }
}

function isAllocationCurrent(
  { rsvpSettings, occupancy, endsAt }: OrganizationEvent,
  change?: RsvpChange,
): boolean {
  // The deletion of a member must not change who had a seat at an ended event.
  if (change?.committedAt === Infinity && endsAt <= Date.now()) return true;
  if (occupancy === null) return rsvpSettings.capacity === null;
  return (
    occupancy.capacity === rsvpSettings.capacity &&
    occupancy.allocatedAt >= (change?.committedAt ?? 0)
  );
}

/**
 * Applies `change`, every other new RSVP and a changed capacity in one commit, which therefore
 * settles a burst. The precondition on the event serializes concurrent runs without a lock.
 */
export function updateAllocations(
  firestore: Firestore,
  eventId: string,
  change?: RsvpChange,
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await firestore.doc(collections.events.getDocumentPath(eventId)).get();
    const event = parseDocument(snapshot, eventSchema);
    if (event === null || isAllocationCurrent(event, change)) return;
    if (event.occupancy === null) await withdrawRetainedRsvps(firestore, eventId);
    const { capacity } = event.rsvpSettings;
    const input = await readAllocationInput(firestore, event, change ? [change.memberId] : []);
    const allocations = computeAllocations(input, capacity ?? Infinity);
    const seated = allocations.filter(({ seatCount }) => seatCount > 0);
    const occupancy = capacity && {
      capacity,
      seatCount: input.retained.seatCount + sumBy(seated, ({ seatCount }) => seatCount),
      seatedMemberCount: input.retained.memberCount + seated.length,
      waitlistCount: allocations.filter(({ waitlistPosition }) => waitlistPosition !== null).length,
      allocatedAt: snapshot.readTime,
    };

    const batch = firestore.batch();
    const updatedAt = FieldValue.serverTimestamp();
    batch.update(snapshot.ref, { occupancy, updatedAt }, { lastUpdateTime: snapshot.updateTime });
    writeAllocations(firestore, batch, input.allocations, occupancy ? allocations : []);
    await recordWithdrawals(firestore, batch, input.allocations, allocations);
    enqueueSeatNotifications(firestore, batch, event, input.allocations, allocations);
    await batch.commit();
  });
}
