import { countRequestedSeats, rsvpSchema, timestampSchema } from '@clubroom/domain';
import { aggregates } from '../aggregates/aggregates';
import { updateAggregate } from '../aggregates/updateAggregate';
import { countWrite } from '../content/writeRateLimit';
import { parseDocument, type DocumentChange } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { updateAllocations } from './updateAllocations';

export async function handleRsvpWrite(
  { firestore }: FunctionsContext,
  change: DocumentChange,
): Promise<void> {
  const before = parseDocument(change.before, rsvpSchema);
  const after = parseDocument(change.after, rsvpSchema);
  const rsvp = after ?? before;
  if (rsvp === null) return;
  const { eventId, memberId } = rsvp;
  if (countRequestedSeats(before) !== countRequestedSeats(after)) {
    const committedAt = after ? timestampSchema.parse(change.after.updateTime) : Infinity;
    await updateAllocations(firestore, eventId, { memberId, committedAt });
  }
  await updateAggregate(aggregates.rsvpCounts, change);
  if (after) await countWrite(firestore, { memberId, kind: 'rsvp', writtenAt: after.answeredAt });
}
