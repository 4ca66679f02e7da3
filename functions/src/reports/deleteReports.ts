import type { Report } from '@clubroom/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import { readContent } from '../content/readContent';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteRemovedAttachments } from '../media/deleteRemovedAttachments';

/** Commits `batch` with the deletion of `reports`, then deletes the objects that only they kept. */
export async function deleteReports(
  context: FunctionsContext,
  batch: WriteBatch,
  reports: Report[],
): Promise<void> {
  for (const { id } of reports) batch.delete(context.firestore.doc(`reports/${id}`));
  await batch.commit();
  for (const { authorId, attachments, documentPath } of reports) {
    if (attachments.length === 0) continue;
    const record = await readContent(context, documentPath);
    await deleteRemovedAttachments(
      context,
      authorId,
      attachments,
      record?.content.attachments ?? [],
    );
  }
}
