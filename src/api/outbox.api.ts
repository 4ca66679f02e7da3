import { collections, toAttachments, type OutboxMessage } from '@clubroom/domain';
import {
  doc,
  getDocFromServer,
  setDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { renewExpiredUploads } from '../services/media/renewExpiredUploads';
import { isTransientError, toAppError } from './core/toAppError';
import { withTimeout } from './core/withTimeout';
import { createInitialTimestamps } from './core/writeContent';

type DeliveryResult = OutboxMessage['status'];

function isRetryable(cause: unknown): boolean {
  const error = toAppError(cause);
  return isTransientError(error) || error.code === 'unauthenticated';
}

/** The rules deny a repeated create, so a denial may mean that an earlier attempt was stored. */
async function confirmDelivery(reference: DocumentReference): Promise<DeliveryResult> {
  try {
    const snapshot = await withTimeout(getDocFromServer(reference));
    if (!snapshot.exists()) return 'failed';
    return snapshot.metadata.hasPendingWrites ? 'pending' : 'sent';
  } catch (error) {
    return toAppError(error).code === 'permission_denied' ? 'failed' : 'pending';
  }
}

export function writeMessage(
  firestore: Firestore,
  {
    id,
    channelId,
    senderId,
    text,
    attachments,
    replyToId,
  }: Omit<OutboxMessage, 'queuedAt' | 'status'>,
): Promise<void> {
  return setDoc(doc(firestore, collections.messages.getDocumentPath(channelId, id)), {
    channelId,
    senderId,
    text,
    attachments: toAttachments(attachments),
    replyToId,
    ...createInitialTimestamps(),
  });
}

/** Makes one attempt to store `message`, and returns its status afterwards. */
export async function deliverMessage(
  services: AppServices,
  message: OutboxMessage,
): Promise<DeliveryResult> {
  const { firestore } = services.firebase;
  const reference = doc(
    firestore,
    collections.messages.getDocumentPath(message.channelId, message.id),
  );
  try {
    const attachments = await renewExpiredUploads(services, message.attachments);
    await withTimeout(writeMessage(firestore, { ...message, attachments }));
    return 'sent';
  } catch (error) {
    return isRetryable(error) ? 'pending' : confirmDelivery(reference);
  }
}
