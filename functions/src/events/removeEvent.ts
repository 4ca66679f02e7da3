import { eventSchema, getEventAuthorId, type OrganizationEvent } from '@clubroom/domain';
import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { recordRemoval, type Moderator } from '../content/removeContent';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';
import { replaceEventUploads } from './eventUploads';

const REMOVED_CONTENT = {
  title: 'Removed event',
  location: '',
  onlineUrl: '',
  description: '',
  cover: null,
  attachments: [],
  isPublicPreviewEnabled: false,
} satisfies Partial<OrganizationEvent>;

function isRemoved(event: OrganizationEvent): boolean {
  return event.cancelledAt !== null && isEqual(event, { ...event, ...REMOVED_CONTENT });
}

/** Empties and cancels a reported event. It keeps its date, so that its attendees recognize it. */
export function removeEvent(
  context: FunctionsContext,
  documentPath: string,
  moderator: Moderator,
): Promise<void> {
  const { firestore } = context;
  const reference = firestore.doc(documentPath);
  return firestore.runTransaction(async (transaction) => {
    const event = parseDocument(await transaction.get(reference), eventSchema);
    if (event === null || isRemoved(event)) return;
    const { id: eventId, groupId } = event;
    const now = FieldValue.serverTimestamp();
    transaction.update(reference, {
      ...REMOVED_CONTENT,
      ...replaceEventUploads(firestore, transaction, event, REMOVED_CONTENT),
      cancelledAt: now,
      updatedAt: now,
    });
    const authorId = getEventAuthorId(event);
    recordRemoval(context, transaction, { kind: 'event', authorId, groupId }, moderator);
    if (event.cancelledAt !== null) return;
    enqueueNotification(context, transaction, {
      type: 'eventCancelled',
      parameters: { eventId },
      audience: { type: 'attendees', eventId },
      actorId: moderator.actorId,
      groupId,
    });
  });
}
