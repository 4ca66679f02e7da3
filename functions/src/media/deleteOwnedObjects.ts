import { getOwnedObjectKey, type ObjectNamespace } from '@clubroom/domain';
import { compact, uniq } from 'es-toolkit';
import type { FunctionsContext } from '../core/FunctionsContext';
import { listFieldValues } from './listFieldValues';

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
    .collection('reports')
    .where('authorId', '==', memberId)
    .select('attachments')
    .get();
  const reportedUrls = new Set(listFieldValues(docs));
  const objectKeys = compact(
    uniq(urls)
      .filter((url) => !reportedUrls.has(url))
      .map((url) => getOwnedObjectKey(url, namespace, memberId)),
  );
  if (objectKeys.length > 0) await objectStorage.deleteObjects(objectKeys);
}
