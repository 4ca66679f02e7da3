import { channelSchema, collections, type Channel, type PreviewCutoff } from '@clubroom/domain';
import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../core/documents';

/** What a channel discloses about its messages. */
export type Preview = Pick<Channel, 'lastMessage' | 'recentMessages'>;

/**
 * Omits the messages that precede `cutoff`, because rules cannot hide one field. A join notice
 * replaces `lastMessage`, whose `id` and `createdAt` end the earlier members' unread range.
 */
export function applyPreviewCutoff(preview: Preview, cutoff: Channel['previewCutoff']): Preview {
  const { lastMessage } = preview;
  if (lastMessage === null || !cutoff) return preview;
  const { startAt, memberId: senderId } = cutoff;
  const { id, createdAt } = lastMessage;
  return {
    lastMessage:
      createdAt >= startAt
        ? lastMessage
        : { id, createdAt, senderId, text: '', attachment: null, isJoinNotice: true },
    recentMessages: preview.recentMessages?.filter((message) => message.createdAt >= startAt),
  };
}

export function toPreviewData({ lastMessage, recentMessages }: Preview): DocumentData {
  return {
    lastMessage: lastMessage && { ...lastMessage, createdAt: toTimestamp(lastMessage.createdAt) },
    ...(recentMessages && {
      recentMessages: recentMessages.map(({ id, senderId, createdAt, mentionIds }) => ({
        id,
        senderId,
        createdAt: toTimestamp(createdAt),
        ...(mentionIds && { mentionIds }),
      })),
    }),
  };
}

/** Returns the fields that advance the channel `snapshot` to `cutoff`, or null if it is there. */
export function createCutoffUpdate(
  snapshot: DocumentSnapshot,
  cutoff: PreviewCutoff,
): DocumentData | null {
  const channel = parseDocument(snapshot, channelSchema);
  if (channel === null || (channel.previewCutoff?.startAt ?? 0) >= cutoff.startAt) return null;
  return {
    previewCutoff: { ...cutoff, startAt: toTimestamp(cutoff.startAt) },
    ...toPreviewData(applyPreviewCutoff(channel, cutoff)),
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Returns the fields that advance `channel` to the time of the commit in which `memberId` joins. */
export function createCommitCutoffUpdate(channel: Channel, memberId: string): DocumentData {
  return {
    previewCutoff: { memberId, startAt: FieldValue.serverTimestamp() },
    ...toPreviewData(applyPreviewCutoff(channel, { memberId, startAt: Infinity })),
    updatedAt: FieldValue.serverTimestamp(),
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
