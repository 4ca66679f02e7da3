import {
  canManageEvent,
  collections,
  DomainError,
  eventSchema,
  getOwnedObjectKey,
  listContentUploadUrls,
  listUploaderIds,
  type Account,
  type OrganizationEvent,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocuments, type AtomicWriter } from '../core/documents';
import { releaseUploads } from '../media/pendingUploads';

type EventUploads = Pick<OrganizationEvent, 'cover' | 'attachments'>;

export function listEventUploadUrls(event: EventUploads | null): string[] {
  return event ? listContentUploadUrls(event) : [];
}

/**
 * The event's readers get its uploads signed. So each one that `stored` lacks must belong to
 * `caller`, or to another event that they manage, as in a duplicate.
 */
export async function assertUploadsAllowed(
  firestore: Firestore,
  caller: Account,
  stored: EventUploads | null,
  fields: EventUploads,
): Promise<void> {
  const foreignUrls = difference(listEventUploadUrls(fields), listEventUploadUrls(stored)).filter(
    (url) => getOwnedObjectKey(url, 'uploads', caller.id) === null,
  );
  const events = firestore.collection(collections.events.getPath());
  const results = await Promise.all(
    listUploaderIds(foreignUrls).map((id) =>
      events.where('uploaderIds', 'array-contains', id).get(),
    ),
  );
  const managedUrls = results
    .flatMap(({ docs }) => parseDocuments(docs, eventSchema))
    .filter((event) => canManageEvent(caller, event))
    .flatMap(listEventUploadUrls);
  if (difference(foreignUrls, managedUrls).length > 0)
    throw new DomainError(
      'invalid_input',
      `cover and attachments must be under uploads/${caller.id}/`,
    );
}

/** Releases the uploads that only `stored` has, and returns the field that `writer` must store. */
export function replaceEventUploads(
  firestore: Firestore,
  writer: AtomicWriter,
  stored: EventUploads | null,
  fields: EventUploads,
): Pick<OrganizationEvent, 'uploaderIds'> {
  const urls = listEventUploadUrls(fields);
  releaseUploads(firestore, writer, difference(listEventUploadUrls(stored), urls));
  return { uploaderIds: listUploaderIds(urls) };
}
