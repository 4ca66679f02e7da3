import {
  channelSchema,
  collections,
  type Channel,
  type LastMessage,
  type PreviewCutoff,
} from '@clubroom/domain';
import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../core/documents';

/**
 * Returns a join notice in place of a `lastMessage` that precedes `cutoff`, because rules cannot
 * hide one field. The notice keeps `id` and `createdAt`, which end the earlier members' unread range.
 */
export function applyPreviewCutoff(
  lastMessage: LastMessage | null,
  cutoff: Channel['previewCutoff'],
): LastMessage | null {
  if (lastMessage === null || !cutoff || lastMessage.createdAt >= cutoff.startAt)
    return lastMessage;
  const { id, createdAt } = lastMessage;
  return {
    id,
    createdAt,
    senderId: cutoff.memberId,
    text: '',
    attachment: null,
    isJoinNotice: true,
  };
}

export function toLastMessageData(lastMessage: LastMessage | null): DocumentData | null {
  return lastMessage && { ...lastMessage, createdAt: toTimestamp(lastMessage.createdAt) };
}

/** Returns the fields that advance the channel `snapshot` to `cutoff`, or null if it is there. */
export function createCutoffUpdate(
  snapshot: DocumentSnapshot,
  cutoff: PreviewCutoff,
): DocumentData | null {
  const channel = parseDocument(snapshot, channelSchema);
  if (channel === null || (channel.previewCutoff?.startAt ?? 0) >= cutoff.startAt) return null;
  const lastMessage = applyPreviewCutoff(channel.lastMessage, cutoff);
  return {
    previewCutoff: { ...cutoff, startAt: toTimestamp(cutoff.startAt) },
    lastMessage: toLastMessageData(lastMessage),
  };
}

/** Returns the fields that advance `channel` to the time of the commit in which `memberId` joins. */
export function createCommitCutoffUpdate(channel: Channel, memberId: string): DocumentData {
  const lastMessage = applyPreviewCutoff(channel.lastMessage, { memberId, startAt: Infinity });
  return {
    previewCutoff: { memberId, startAt: FieldValue.serverTimestamp() },
    lastMessage: toLastMessageData(lastMessage),
  };
}

/** Call it in the transaction that admits a member with a history start, after its other reads. */
export async function advancePreviewCutoff(
  firestore: Firestore,
  transaction: Transaction,
  channelId: string,
  cutoff: PreviewCutoff,
): Promise<void> {
  const reference = firestore.doc(collections.channels.getDocumentPath(channelId));
  // `startAt` never decreases, so only the first join after it has moved needs to lock the channel.
  if (createCutoffUpdate(await reference.get(), cutoff) === null) return;
  const update = createCutoffUpdate(await transaction.get(reference), cutoff);
  if (update !== null) transaction.update(reference, update);
}
