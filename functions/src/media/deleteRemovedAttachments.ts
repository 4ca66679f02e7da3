import { listAttachmentUrls, type Attachment } from '@clubroom/domain';
import { difference } from 'es-toolkit';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteOwnedObjects } from './deleteOwnedObjects';

/** Deletes the objects of `authorId` that `before` references and `after` does not. Idempotent. */
export function deleteRemovedAttachments(
  context: Pick<FunctionsContext, 'firestore' | 'objectStorage'>,
  authorId: string,
  before: readonly Attachment[],
  after: readonly Attachment[],
): Promise<void> {
  const removedUrls = difference(listAttachmentUrls(before), listAttachmentUrls(after));
  return deleteOwnedObjects(context, 'uploads', authorId, removedUrls);
}
