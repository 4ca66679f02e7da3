import {
  collections,
  RateLimitError,
  SECOND_MS,
  type Message,
  type NotificationRecord,
} from '@clubroom/domain';
import { FieldPath, type Firestore, type Query } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { hashToDocumentId } from '../core/hashToDocumentId';
import type { Delivery } from '../notifications/deliverNotification';

const DEFAULT_MAX_PUSHES_PER_HOUR = 3;
const MAX_PUSHES_PER_MESSAGE_BURST = 5;
const MESSAGE_BURST_WINDOW_MS = 20 * SECOND_MS;

/** Returns the messages that the sender of `message` has in its channel, newest first. */
function querySenderMessages(firestore: Firestore, { channelId, senderId }: Message): Query {
  return firestore
    .collection(collections.messages.getPath(channelId))
    .where('senderId', '==', senderId)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
}

/** Counts the messages themselves: a counter would add a write to each. */
async function exceedsBurstLimit(firestore: Firestore, message: Message): Promise<boolean> {
  const precedingMessages = await querySenderMessages(firestore, message)
    .startAfter(toTimestamp(message.createdAt), message.id)
    .endAt(toTimestamp(message.createdAt - MESSAGE_BURST_WINDOW_MS))
    .limit(MAX_PUSHES_PER_MESSAGE_BURST)
    .count()
    .get();
  return precedingMessages.data().count >= MAX_PUSHES_PER_MESSAGE_BURST;
}

/** Returns true if the sender of `message` has a later undeleted message in its channel. */
export async function isMessageSuperseded(
  firestore: Firestore,
  message: Message,
): Promise<boolean> {
  const { docs } = await querySenderMessages(firestore, message)
    .where('deletedAt', '==', null)
    .select()
    .limit(1)
    .get();
  return docs[0]?.id !== message.id;
}

/** Notifications with one key count against one limit. */
export function getRateLimitKey({ type, actorId, groupId, audience }: NotificationRecord): string {
  const memberIds = 'memberIds' in audience ? audience.memberIds : null;
  const audienceKey = audience.type === 'followers' ? audience.thread.id : memberIds;
  return `pushes_${hashToDocumentId(JSON.stringify([type, actorId, groupId, audienceKey]))}`;
}

/** Counts the push of a delivery, and returns false if it exceeds its rate limit. */
export async function acquirePushQuota(
  context: FunctionsContext,
  { notification, content }: Delivery,
): Promise<boolean> {
  const { message, maxCountPerHour = DEFAULT_MAX_PUSHES_PER_HOUR } = content;
  if (message) return !(await exceedsBurstLimit(context.firestore, message));
  if (maxCountPerHour === null) return true;
  try {
    await consumeRateLimit(context, getRateLimitKey(notification), maxCountPerHour);
    return true;
  } catch (error) {
    if (error instanceof RateLimitError) return false;
    throw error;
  }
}
