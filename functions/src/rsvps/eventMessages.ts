import { collections, MAX_EVENT_MESSAGES_PER_HOUR } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableHandler } from '../core/CallableHandler';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { deriveDocumentId } from '../core/deriveDocumentId';
import { ignoreAlreadyExists } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { readManagedEvent } from '../events/readEvent';
import { assertCanWrite } from '../moderation/assertCanWrite';
import { deleteInboxEntries } from '../notifications/inboxDeletions';
import { enqueueNotification } from '../notifications/notificationQueue';

export const sendEventMessage: CallableHandler<'sendEventMessage'> = async (
  context,
  { caller, input: { eventId, idempotencyKey, text } },
) => {
  const { firestore } = context;
  const { groupId } = await readManagedEvent(firestore, caller, eventId);
  if (groupId !== null) await assertCanWrite(context, caller, groupId, 'post');
  // Includes `text`, so that a correction after a lost response is not dropped as a repetition.
  const eventMessageId = deriveDocumentId(caller.id, idempotencyKey + text);
  const reference = firestore.doc(collections.eventMessages.getDocumentPath(eventMessageId));
  if ((await reference.get()).exists) return;
  await consumeRateLimit(
    context,
    `eventMessages_${hashToDocumentId(caller.id)}`,
    MAX_EVENT_MESSAGES_PER_HOUR,
  );

  const batch = firestore.batch();
  batch.create(reference, {
    eventId,
    authorId: caller.id,
    text,
    createdAt: FieldValue.serverTimestamp(),
  });
  enqueueNotification(context, batch, {
    type: 'eventMessage',
    parameters: { eventMessageId },
    audience: { type: 'attendees', eventId },
    actorId: caller.id,
    groupId,
  });
  await batch.commit().catch(ignoreAlreadyExists);
};

export const deleteEventMessage: CallableHandler<'deleteEventMessage'> = async (
  { firestore },
  { caller, input: { eventId, eventMessageId } },
) => {
  await readManagedEvent(firestore, caller, eventId);
  const reference = firestore.doc(collections.eventMessages.getDocumentPath(eventMessageId));
  if ((await reference.get()).get('eventId') !== eventId) return;
  await deleteInboxEntries(firestore, reference.path);
  await reference.delete();
};
