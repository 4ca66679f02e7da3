import { listAttachmentUrls, reportSchema, type Attachment } from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteOwnedObjects } from './deleteOwnedObjects';

const MAX_OPEN_REPORT_COUNT = 500;

/**
 * Deletes the objects of `authorId` that `before` references and `after` does not. Idempotent.
 * An object in an open report is evidence: resolving the report deletes it instead.
 */
export async function deleteRemovedAttachments(
  context: Pick<FunctionsContext, 'firestore' | 'objectStorage'>,
  authorId: string,
  before: readonly Attachment[],
  after: readonly Attachment[],
): Promise<void> {
  const removedUrls = difference(listAttachmentUrls(before), listAttachmentUrls(after));
  if (removedUrls.length === 0) return;

  const { docs } = await context.firestore
    .collection('reports')
    .where('authorId', '==', authorId)
    .limit(MAX_OPEN_REPORT_COUNT)
    .get();
  const reportedUrls = parseDocuments(docs, reportSchema).flatMap((report) =>
    listAttachmentUrls(report.attachments),
  );
  await deleteOwnedObjects(context, 'uploads', authorId, difference(removedUrls, reportedUrls));
}
