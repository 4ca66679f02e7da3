import {
  collections,
  getReportedContentType,
  listAttachmentUrls,
  type Report,
} from '@clubroom/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import { readContent } from '../content/readContent';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteOwnedObjects } from '../media/deleteOwnedObjects';
import { deleteRemovedAttachments } from '../media/deleteRemovedAttachments';

async function deleteUnreferencedObjects(
  context: FunctionsContext,
  { authorId, attachments, documentPath }: Report,
): Promise<void> {
  if (attachments.length === 0) return;
  if (getReportedContentType(documentPath) === 'profile') {
    const photoUrl: unknown = (await context.firestore.doc(documentPath).get()).get('photoUrl');
    const replacedUrls = listAttachmentUrls(attachments).filter((url) => url !== photoUrl);
    return deleteOwnedObjects(context, 'avatars', authorId, replacedUrls);
  }
  const currentAttachments = (await readContent(context, documentPath))?.content.attachments ?? [];
  return deleteRemovedAttachments(context, authorId, attachments, currentAttachments);
}

/** Commits `batch` with the deletion of `reports`, then deletes the objects that only they kept. */
export async function deleteReports(
  context: FunctionsContext,
  batch: WriteBatch,
  reports: Report[],
): Promise<void> {
  for (const { id } of reports)
    batch.delete(context.firestore.doc(collections.reports.getDocumentPath(id)));
  await batch.commit();
  for (const report of reports) await deleteUnreferencedObjects(context, report);
}
