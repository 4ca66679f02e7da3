import {
  getOwnedObjectKey,
  listAttachmentUrls,
  reportSchema,
  type ObjectNamespace,
} from '@clubroom/domain';
import { compact, difference, uniq } from 'es-toolkit';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

const MAX_OPEN_REPORT_COUNT = 500;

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
    .limit(MAX_OPEN_REPORT_COUNT)
    .get();
  const reportedUrls = parseDocuments(docs, reportSchema).flatMap(({ attachments }) =>
    listAttachmentUrls(attachments),
  );
  const objectKeys = compact(
    difference(uniq(urls), reportedUrls).map((url) => getOwnedObjectKey(url, namespace, memberId)),
  );
  if (objectKeys.length > 0) await objectStorage.deleteObjects(objectKeys);
}
