import { listAttachmentUrls } from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { readContent } from '../content/readContent';
import type { CallableHandler } from '../core/CallableHandler';
import { deleteOwnedObjects } from './deleteOwnedObjects';

export const deleteUploads: CallableHandler<'deleteUploads'> = async (
  context,
  { input: { urls, documentPath }, caller },
) => {
  const record = documentPath === null ? null : await readContent(context, documentPath);
  const publishedUrls = listAttachmentUrls(record?.content.attachments ?? []);
  await deleteOwnedObjects(context, 'uploads', caller.id, difference(urls, publishedUrls));
};
