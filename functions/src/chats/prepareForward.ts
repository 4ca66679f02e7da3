import {
  collections,
  DomainError,
  formatMediaUrl,
  getObjectKeyPrefix,
  getOwnedObjectKey,
  hasMessageContent,
  isForwardingAllowed,
  listAttachmentUrls,
  type Account,
  type Message,
} from '@clubroom/domain';
import { sum, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { readAccessibleContent } from '../content/readAccessibleContent';
import type { CallableHandler } from '../core/CallableHandler';
import { deriveDocumentId } from '../core/deriveDocumentId';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readGroup } from '../groups/groupQueries';
import { reserveUploadLimits } from '../media/createUploadUrl';

interface ObjectCopy {
  sourceKey: string;
  uploadId: string;
  objectKey: string;
  url: string;
}

async function readForwardableMessage(
  context: FunctionsContext,
  caller: Account,
  documentPath: string,
): Promise<Message | null> {
  const record = await readAccessibleContent(context, caller, documentPath);
  if (record?.kind !== 'message' || !hasMessageContent(record.content)) return null;
  const { content: message, groupId } = record;
  const group = groupId === null ? null : await readGroup(context.firestore, groupId);
  return isForwardingAllowed(message.channelId, group) ? message : null;
}

/** Records `copies` as uploads of `memberId`. A repeated call does not count against the limits. */
async function registerCopies(
  { firestore, objectStorage }: FunctionsContext,
  memberId: string,
  copies: ObjectCopy[],
): Promise<void> {
  // The sender wrote the attachment's `sizeBytes`, so only the bucket's can be trusted.
  const sizes = await Promise.all(
    copies.map(async ({ sourceKey }) => {
      const sizeBytes = await objectStorage.readObjectSize(sourceKey);
      if (sizeBytes !== null) return sizeBytes;
      throw new DomainError('forward_unavailable', `object not found: objectKey=${sourceKey}`);
    }),
  );
  const uploads = copies.map(({ uploadId, url }) => ({
    reference: firestore.doc(collections.pendingUploads.getDocumentPath(uploadId)),
    fields: { memberId, url, createdAt: FieldValue.serverTimestamp() },
  }));
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...uploads.map(({ reference }) => reference));
    if (!snapshots.every(({ exists }) => exists)) {
      const amounts = { objectCount: copies.length, sizeBytes: sum(sizes) };
      await reserveUploadLimits(firestore, transaction, memberId, amounts);
    }
    for (const { reference, fields } of uploads)
      transaction.set(reference, fields, { merge: true });
  });
}

/**
 * Checks that the caller may forward a message, and gives them a copy of its objects, which outlives
 * the original. The caller then writes the new message like any other.
 */
export const prepareForward: CallableHandler<'prepareForward'> = async (
  context,
  { caller, input: { channelId, messageId, forwardId } },
) => {
  const { objectStorage } = context;
  const documentPath = collections.messages.getDocumentPath(channelId, messageId);
  const message = await readForwardableMessage(context, caller, documentPath);
  if (message === null)
    throw new DomainError('forward_unavailable', `cannot forward documentPath=${documentPath}`);

  const copies = uniq(listAttachmentUrls(message.attachments)).map((sourceUrl) => {
    const sourceKey = getOwnedObjectKey(sourceUrl, 'uploads', message.senderId);
    if (sourceKey === null)
      throw new DomainError('forward_unavailable', `senderId does not own url=${sourceUrl}`);
    // With the source in the id, no call can overwrite a published copy with other content.
    const uploadId = deriveDocumentId(caller.id, `${forwardId}_${sourceKey}`);
    const objectKey = getObjectKeyPrefix('uploads', caller.id) + uploadId;
    const url = formatMediaUrl(objectStorage.urlScheme, objectKey);
    return { sourceUrl, sourceKey, uploadId, objectKey, url };
  });
  if (copies.length > 0) await registerCopies(context, caller.id, copies);
  await Promise.all(
    copies.map(({ sourceKey, objectKey }) => objectStorage.copyObject(sourceKey, objectKey)),
  );
  return { copiedUrls: Object.fromEntries(copies.map(({ sourceUrl, url }) => [sourceUrl, url])) };
};
