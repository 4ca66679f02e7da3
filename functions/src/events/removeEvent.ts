import {
  collections,
  eventSchema,
  getEventAuthorId,
  type OrganizationEvent,
} from '@clubroom/domain';
import { difference, without } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { recordRemoval, type Moderator } from '../content/removeContent';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteInboxEntries } from '../notifications/inboxDeletions';
import { queryByEvent } from '../rsvps/queryByEvent';
import { createTombstone } from './createTombstone';
import { hasSameContent, REMOVED_CONTENT } from './eventContent';
import { enqueueCancellationNotifications } from './eventNotifications';
import { replaceEventUploads } from './eventUploads';
import { findUnusedEvents, readSiblings } from './series/storedSeries';

/** Returns the deleted paths. It reads first, so it must precede the other writes of `transaction`. */
async function deleteEventMessages(
  firestore: Firestore,
  transaction: Transaction,
  events: OrganizationEvent[],
): Promise<string[]> {
  const results = await Promise.all(
    events.map(({ id }) =>
      transaction.get(queryByEvent(firestore, collections.eventMessages, id).select()),
    ),
  );
  const messages = results.flatMap(({ docs }) => docs);
  for (const { ref } of messages) transaction.delete(ref);
  return messages.map(({ ref }) => ref.path);
}

/**
 * Empties and cancels a reported event, which keeps its date so that its attendees recognize it.
 * The dates of its series that have the same content follow it, or are deleted if they are unused.
 */
export async function removeEvent(
  context: FunctionsContext,
  documentPath: string,
  moderator: Moderator,
): Promise<void> {
  const { firestore } = context;
  const getReference = ({ id }: OrganizationEvent) =>
    firestore.doc(collections.events.getDocumentPath(id));
  const messagePaths = await firestore.runTransaction(async (transaction) => {
    const event = parseDocument(await transaction.get(firestore.doc(documentPath)), eventSchema);
    if (event === null) return [];
    if (event.cancelledAt && hasSameContent(event, REMOVED_CONTENT))
      return deleteEventMessages(firestore, transaction, [event]);
    const { earlier, later } = await readSiblings(firestore, transaction, event, 'following');
    const copies = [...earlier, event, ...later].filter((copy) => hasSameContent(copy, event));
    const unused = without(await findUnusedEvents(firestore, transaction, copies), event);
    const kept = difference(copies, unused);

    const deletedPaths = await deleteEventMessages(firestore, transaction, kept);
    const now = FieldValue.serverTimestamp();
    const removal = {
      ...REMOVED_CONTENT,
      ...replaceEventUploads(firestore, transaction, event, REMOVED_CONTENT),
      isPublicPreviewEnabled: false,
      series: null,
      cancelledAt: now,
      revisedAt: now,
      updatedAt: now,
    };
    for (const copy of kept) transaction.update(getReference(copy), removal);
    for (const copy of unused) transaction.set(getReference(copy), createTombstone(copy));
    const authorship = { authorId: getEventAuthorId(event), groupId: event.groupId };
    recordRemoval(context, transaction, { kind: 'event', ...authorship }, moderator);
    await enqueueCancellationNotifications(context, transaction, {
      actorId: moderator.actorId,
      events: kept.filter(({ cancelledAt }) => cancelledAt === null),
      scope: 'single',
    });
    return deletedPaths;
  });
  for (const path of messagePaths) await deleteInboxEntries(firestore, path);
}
