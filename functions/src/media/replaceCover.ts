import { DomainError, getOwnedObjectKey, listAttachmentUrls, type Cover } from '@clubroom/domain';
import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { AtomicWriter } from '../core/documents';
import { releaseUploads } from './pendingUploads';

interface CoverFields {
  cover: Cover | null;
  coverUploaderId: string | null;
}

/**
 * Returns the fields that `writer` must store for `cover`, and releases the files of the `stored`
 * one. A new cover must be an upload of `actorId`, because its readers will get it signed.
 */
export function replaceCover(
  firestore: Firestore,
  writer: AtomicWriter,
  { stored, cover, actorId }: { stored?: CoverFields; cover: Cover | null; actorId: string },
): CoverFields {
  if (stored && isEqual(stored.cover, cover))
    return { cover, coverUploaderId: stored.coverUploaderId };
  if (stored?.cover) releaseUploads(firestore, writer, listAttachmentUrls([stored.cover]));
  if (cover === null) return { cover, coverUploaderId: null };
  if (listAttachmentUrls([cover]).some((url) => !getOwnedObjectKey(url, 'uploads', actorId))) {
    throw new DomainError('invalid_input', `cover must be under uploads/${actorId}/`);
  }
  return { cover, coverUploaderId: actorId };
}
