import {
  collections,
  eventSchema,
  isInvitedToEvent,
  MAX_IN_FILTER_SIZE,
  rsvpSchema,
  type Account,
  type OrganizationEvent,
} from '@clubroom/domain';
import { chunk, keyBy } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import { recordDeletion } from '../collections/recordDeletion';
import { parseDocuments, readDocuments, type DocumentChange } from '../core/documents';
import { queryByEvent } from './queryByEvent';

/** A suspended member's RSVP remains for their reinstatement, unless it competes for a seat. */
function shouldWithdraw(account: Account, event: OrganizationEvent): boolean {
  const isBlockingSeat = account.status !== 'active' && event.rsvpSettings.capacity !== null;
  return event.startsAt > Date.now() && (isBlockingSeat || !isInvitedToEvent(account, event));
}

/** Deletes the matches of `rsvpQuery` whose member can no longer attend. Idempotent. */
async function withdrawMatchingRsvps(firestore: Firestore, rsvpQuery: Query): Promise<void> {
  const rsvps = parseDocuments((await rsvpQuery.get()).docs, rsvpSchema);
  const eventPaths = rsvps.map(({ eventId }) => collections.events.getDocumentPath(eventId));
  const memberIds = rsvps.map(({ memberId }) => memberId);
  const [events, accounts] = await Promise.all([
    readDocuments(firestore, eventPaths, eventSchema),
    readAccounts(firestore, firestore, memberIds),
  ]);
  const eventsById = keyBy(events, ({ id }) => id);
  const accountsById = keyBy(accounts, ({ id }) => id);
  const withdrawn = rsvps.filter(({ eventId, memberId }) => {
    const [account, event] = [accountsById[memberId], eventsById[eventId]];
    return !!account && !!event && shouldWithdraw(account, event);
  });
  await Promise.all(
    withdrawn.map(({ eventId, memberId }) => {
      const batch = firestore.batch();
      batch.delete(firestore.doc(collections.rsvps.getDocumentPath(eventId, memberId)));
      recordDeletion(batch, firestore, collections.rsvps, memberId);
      return batch.commit();
    }),
  );
}

/** Deletes the RSVPs of `memberIds` to upcoming events that they can no longer attend. */
export async function withdrawRsvps(firestore: Firestore, memberIds: string[]): Promise<void> {
  const rsvpCollection = firestore.collection(collections.rsvps.getPath());
  for (const batchIds of chunk(memberIds, MAX_IN_FILTER_SIZE))
    await withdrawMatchingRsvps(firestore, rsvpCollection.where('memberId', 'in', batchIds));
}

/** Deletes the `going` RSVPs that suspended members kept while the event had no capacity. */
export function withdrawRetainedRsvps(firestore: Firestore, eventId: string): Promise<void> {
  const rsvps = queryByEvent(firestore, collections.rsvps, eventId);
  return withdrawMatchingRsvps(firestore, rsvps.where('status', '==', 'going'));
}

/** `change` is a write to a group membership. */
export async function withdrawRsvpsOnDeparture(
  firestore: Firestore,
  { before, after }: DocumentChange,
): Promise<void> {
  if (before.get('status') === 'active' && after.get('status') !== 'active')
    await withdrawRsvps(firestore, [String(before.get('memberId'))]);
}
