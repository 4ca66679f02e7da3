import type { CallableHandler } from '../core/CallableHandler';
import { deleteReleasedUploads, readUnpublishedUrls, releaseUploads } from './pendingUploads';

/** Deletes the caller's discarded uploads. An object that content has ever carried is kept. */
export const deleteUploads: CallableHandler<'deleteUploads'> = async (
  context,
  { input, caller },
) => {
  const { firestore } = context;
  const urls = await readUnpublishedUrls(firestore, caller.id, input.urls);
  if (urls.length === 0) return;
  const batch = firestore.batch();
  releaseUploads(firestore, batch, urls);
  await batch.commit();
  await deleteReleasedUploads(context, caller.id);
};
