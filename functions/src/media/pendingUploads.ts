import {
  collections,
  getOwnedObjectKey,
  OBJECT_NAMESPACES,
  parseMediaUrl,
  pendingUploadSchema,
  type PendingUpload,
} from '@clubroom/domain';
import { chunk, minBy, uniq } from 'es-toolkit';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import path from 'node:path';
import { readReferencedObjectKeys } from '../collections/uploadReferences';
import { parseDocuments, type AtomicWriter } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { retryOnConflict } from '../core/retryOnConflict';

const DELETE_BATCH_SIZE = 200;

function getUploadReference(firestore: Firestore, url: string): DocumentReference {
  return firestore.doc(collections.pendingUploads.getDocumentPath(path.posix.basename(url)));
}

export function queryMemberUploads(firestore: Firestore, memberId: string): Query {
  return firestore
    .collection(collections.pendingUploads.getPath())
    .where('memberId', '==', memberId);
}

/** Returns those of `urls` that `memberId` has uploaded and that no content has carried yet. */
export async function readUnpublishedUrls(
  firestore: Firestore,
  memberId: string,
  urls: readonly string[],
): Promise<string[]> {
  const references = uniq(urls)
    .filter((url) => getOwnedObjectKey(url, 'uploads', memberId) !== null)
    .map((url) => getUploadReference(firestore, url));
  if (references.length === 0) return [];
  return parseDocuments(await firestore.getAll(...references), pendingUploadSchema)
    .filter((upload) => upload.memberId === memberId && !upload.isPublished)
    .map(({ url }) => url);
}

/**
 * Withdraws `urls` from `deleteUploads`. Between a deletion and its trigger no document refers to
 * them, and their author could otherwise destroy the files of the revision.
 */
export function markUploadsPublished(
  firestore: Firestore,
  memberId: string,
  urls: readonly string[],
): Promise<void> {
  return retryOnConflict(async () => {
    const unpublishedUrls = await readUnpublishedUrls(firestore, memberId, urls);
    await Promise.all(
      unpublishedUrls.map((url) =>
        getUploadReference(firestore, url).update({ isPublished: true }),
      ),
    );
  });
}

/**
 * Records that `urls` lose a reference. `writer` must be the commit that removes it, so that no
 * failure can leave an object that nothing refers to and nothing will delete.
 */
export function releaseUploads(
  firestore: Firestore,
  writer: AtomicWriter,
  urls: readonly string[],
): void {
  for (const url of urls) {
    const memberId = parseMediaUrl(url)?.memberId;
    if (memberId === undefined) continue;
    const fields = { memberId, url, releasedAt: FieldValue.serverTimestamp() };
    writer.set(getUploadReference(firestore, url), fields, { merge: true });
  }
}

/**
 * Deletes the objects of the uploads of `memberId` in `query` that are due and that no document
 * refers to. Those and the referenced ones stop being pending. Idempotent.
 */
export function settleUploads(
  { firestore, objectStorage }: FunctionsContext,
  memberId: string,
  query: Query,
  isDue: (upload: PendingUpload) => boolean,
): Promise<void> {
  return retryOnConflict(async () => {
    const { docs } = await query.get();
    const settledIds = new Set<string>();
    for (const namespace of OBJECT_NAMESPACES) {
      const uploads = parseDocuments(docs, pendingUploadSchema).flatMap((upload) => {
        const objectKey = getOwnedObjectKey(upload.url, namespace, memberId);
        return objectKey === null ? [] : { ...upload, objectKey };
      });
      const sinceMs = minBy(uploads, ({ createdAt }) => createdAt)?.createdAt;
      if (sinceMs === undefined) continue;
      const referencedKeys = await readReferencedObjectKeys(
        firestore,
        namespace,
        memberId,
        sinceMs,
      );
      const settled = uploads.filter(
        (upload) => isDue(upload) || referencedKeys.has(upload.objectKey),
      );
      const orphanKeys = settled
        .map(({ objectKey }) => objectKey)
        .filter((key) => !referencedKeys.has(key));
      if (orphanKeys.length > 0) await objectStorage.deleteObjects(orphanKeys);
      for (const { id } of settled) settledIds.add(id);
    }

    const settledSnapshots = docs.filter(({ id }) => settledIds.has(id));
    for (const snapshots of chunk(settledSnapshots, DELETE_BATCH_SIZE)) {
      const batch = firestore.batch();
      // The precondition keeps an upload that was released again after its references were read.
      for (const { ref, updateTime } of snapshots)
        batch.delete(ref, { lastUpdateTime: updateTime });
      await batch.commit();
    }
  });
}

export function settleReleasedUploads(context: FunctionsContext, memberId: string): Promise<void> {
  const query = queryMemberUploads(context.firestore, memberId).orderBy('releasedAt');
  return settleUploads(context, memberId, query, () => true);
}

/** Deletes the released objects of `memberId` at once if it can. `sweepUploads` retries a failure. */
export function deleteReleasedUploads(context: FunctionsContext, memberId: string): Promise<void> {
  return settleReleasedUploads(context, memberId).catch((error: unknown) =>
    warn(`object deletion deferred to the sweep: memberId=${memberId}`, error),
  );
}
