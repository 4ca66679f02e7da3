import {
  allocationSchema,
  collections,
  rsvpSchema,
  SECOND_MS,
  type Allocation,
  type OrganizationEvent,
  type Rsvp,
} from '@clubroom/domain';
import { difference, sumBy } from 'es-toolkit';
import { AggregateField, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';
import { parseDocuments, readSnapshots, toTimestamp } from '../core/documents';
import { queryByEvent } from './queryByEvent';

/** `answeredAt` is the time of the request, which precedes the commit by less than this. */
const CURSOR_OVERLAP_MS = 30 * SECOND_MS;

export interface AllocationInput {
  /** The members whose RSVP may have changed or been deleted. */
  changedIds: Set<string>;
  /** Those of `changedIds`. */
  rsvps: Rsvp[];
  /** Those of `changedIds`, and the whole waitlist. */
  allocations: Allocation[];
  /** The totals of all other allocations, which stay as they are. */
  retained: Record<'seatCount' | 'memberCount', number>;
}

function listMemberIds(snapshots: DocumentSnapshot[]): string[] {
  return snapshots.map((snapshot) => String(snapshot.get('memberId')));
}

async function readFullInput(firestore: Firestore, eventId: string): Promise<AllocationInput> {
  const [rsvps, allocations] = await Promise.all([
    queryByEvent(firestore, collections.rsvps, eventId).where('status', '==', 'going').get(),
    queryByEvent(firestore, collections.allocations, eventId).get(),
  ]);
  return {
    changedIds: new Set(listMemberIds([...rsvps.docs, ...allocations.docs])),
    rsvps: parseDocuments(rsvps.docs, rsvpSchema),
    allocations: parseDocuments(allocations.docs, allocationSchema),
    retained: { seatCount: 0, memberCount: 0 },
  };
}

/**
 * Reads the RSVPs of `memberIds` and those written since the last allocation, so that seated members
 * cost no reads. A change of the capacity affects everyone, and reads them all.
 */
export async function readAllocationInput(
  firestore: Firestore,
  { id: eventId, rsvpSettings, occupancy }: OrganizationEvent,
  memberIds: string[],
): Promise<AllocationInput> {
  if (occupancy?.capacity !== rsvpSettings.capacity) return readFullInput(firestore, eventId);
  const allocationQuery = queryByEvent(firestore, collections.allocations, eventId);
  const [recent, waitlist, totals] = await Promise.all([
    queryByEvent(firestore, collections.rsvps, eventId)
      .where('answeredAt', '>', toTimestamp(occupancy.allocatedAt - CURSOR_OVERLAP_MS))
      .get(),
    allocationQuery.where('waitlistPosition', '>', 0).get(),
    allocationQuery
      .aggregate({
        seatCount: AggregateField.sum('seatCount'),
        memberCount: AggregateField.count(),
      })
      .get(),
  ]);
  const changedIds = [...memberIds, ...listMemberIds(recent.docs)];

  async function addChanged(
    name: 'rsvps' | 'allocations',
    snapshots: DocumentSnapshot[],
  ): Promise<DocumentSnapshot[]> {
    const paths = difference(changedIds, listMemberIds(snapshots)).map((memberId) =>
      collections[name].getDocumentPath(eventId, memberId),
    );
    return [...snapshots, ...(await readSnapshots(firestore, paths))];
  }

  const allocations = parseDocuments(
    await addChanged('allocations', waitlist.docs),
    allocationSchema,
  );
  return {
    changedIds: new Set(changedIds),
    rsvps: parseDocuments(await addChanged('rsvps', recent.docs), rsvpSchema),
    allocations,
    retained: {
      seatCount: totals.data().seatCount - sumBy(allocations, ({ seatCount }) => seatCount),
      memberCount: totals.data().memberCount - allocations.length,
    },
  };
}
