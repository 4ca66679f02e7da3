import { collections, getOwnedObjectKey, type ObjectNamespace } from '@clubroom/domain';
import { compact, uniq } from 'es-toolkit';
import { listUploadUrls } from '../collections/uploadReferences';
import type { FunctionsContext } from '../core/FunctionsContext';

/**
 * Deletes those of `urls` that `memberId` owns in `namespace`, and ignores the others. An object in
 * an open report is evidence: resolving the report deletes it instead.
 */
export async function deleteOwnedObjects(
  { firestore, objectStorage }: Pick<FunctionsContext, 'firestore' | 'objectStorage'>,
  namespace: ObjectNamespace,
  memberId: string,
  urls: string[],
): Promise<void> {
  if (urls.length === 0) return;
  const { docs } = await firestore
    .collection(collections.reports.getPath())
    .where('authorId', '==', memberId)
    .select('attachments', 'authorId')
    .get();
  const reportedUrls = new Set(
    docs.flatMap((report) => listUploadUrls(collections.reports, report)),
  );
  const objectKeys = compact(
    uniq(urls)
      .filter((url) => !reportedUrls.has(url))
      .map((url) => getOwnedObjectKey(url, namespace, memberId)),
  );
  if (objectKeys.length > 0) await objectStorage.deleteObjects(objectKeys);
}
