import { collections, pendingUploadSchema, UPLOAD_RETENTION_MS } from '@clubroom/domain';
import { chunk, partition, uniq } from 'es-toolkit';
import { readReferencedUrls } from '../collections/uploadReferences';
import { parseDocuments, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteOwnedObjects } from './deleteOwnedObjects';

/** Also bounds the number of members that are processed at once. */
const PAGE_SIZE = 50;
const DELETE_BATCH_SIZE = 200;

/**
 * Deletes the objects that `memberId` uploaded before `cutoffMs` and that no document refers to.
 * Their newer unreferenced uploads stay pending. Idempotent.
 */
export async function sweepMemberUploads(
  context: FunctionsContext,
  memberId: string,
  cutoffMs: number,
): Promise<void> {
  const { firestore } = context;
  const collection = firestore.collection(collections.pendingUploads.getPath());
  const { docs } = await collection.where('memberId', '==', memberId).orderBy('createdAt').get();
  const uploads = parseDocuments(docs, pendingUploadSchema);
  if (uploads[0] === undefined) return;

  const referencedUrls = await readReferencedUrls(firestore, memberId, uploads[0].createdAt);
  const [referencedUploads, otherUploads] = partition(uploads, ({ url }) =>
    referencedUrls.has(url),
  );
  const expiredUploads = otherUploads.filter(({ createdAt }) => createdAt < cutoffMs);
  const expiredUrls = expiredUploads.map(({ url }) => url);
  await deleteOwnedObjects(context, 'uploads', memberId, expiredUrls);
  await deleteOwnedObjects(context, 'avatars', memberId, expiredUrls);

  for (const settledUploads of chunk(
    [...referencedUploads, ...expiredUploads],
    DELETE_BATCH_SIZE,
  )) {
    const batch = firestore.batch();
    for (const { id } of settledUploads) batch.delete(collection.doc(id));
    await batch.commit();
  }
}

/** Deletes every object that no document refers to `UPLOAD_RETENTION_MS` after its upload. */
export async function sweepUploads(context: FunctionsContext): Promise<void> {
  const cutoffMs = Date.now() - UPLOAD_RETENTION_MS;
  const expiredQuery = context.firestore
    .collection(collections.pendingUploads.getPath())
    .where('createdAt', '<', toTimestamp(cutoffMs))
    .limit(PAGE_SIZE);
  for (;;) {
    const uploads = parseDocuments((await expiredQuery.get()).docs, pendingUploadSchema);
    if (uploads.length === 0) return;
    const memberIds = uniq(uploads.map(({ memberId }) => memberId));
    await Promise.all(memberIds.map((id) => sweepMemberUploads(context, id, cutoffMs)));
  }
}
