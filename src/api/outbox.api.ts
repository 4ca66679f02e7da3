import { getMessagePath, toAttachments, type OutboxMessage } from '@clubroom/domain';
import {
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type DocumentReference,
} from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { isTransientError, toAppError } from './core/toAppError';
import { withTimeout } from './core/withTimeout';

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

/** Makes one attempt to store `message`, and returns its status afterwards. */
export async function deliverMessage(
  { firebase }: Pick<AppServices, 'firebase'>,
  {
    id,
    channelId,
    senderId,
    text,
    attachments,
    replyToId,
  }: Omit<OutboxMessage, 'queuedAt' | 'status'>,
): Promise<DeliveryResult> {
  const reference = doc(firebase.firestore, getMessagePath(channelId, id));
  try {
    await withTimeout(
      setDoc(reference, {
        channelId,
        senderId,
        text,
        attachments: toAttachments(attachments),
        replyToId,
        createdAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
        editedAt: null,
        deletedAt: null,
      }),
    );
    return 'sent';
  } catch (error) {
    return isRetryable(error) ? 'pending' : confirmDelivery(reference);
  }
}
