import { COLLECTION_DEFINITIONS, parseMediaUrl, type CollectionDefinition } from '@clubroom/domain';
import { groupBy } from 'es-toolkit';
import type { DocumentReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { drainQuery } from '../core/drainQuery';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteOwnedObjects } from '../media/deleteOwnedObjects';
import { queryByField } from './queryByField';
import { listUploadUrls } from './uploadReferences';

async function deleteDependents(
  context: FunctionsContext,
  reference: DocumentReference,
): Promise<void> {
  for (const dependent of COLLECTION_DEFINITIONS) {
    if (dependent.containerId === reference.parent.id) {
      await deleteDocuments(context, dependent, reference.collection(dependent.id));
    } else if (dependent.parent?.collectionId === reference.parent.id) {
      await deleteDocumentsByField(context, dependent, dependent.parent.field, reference.id);
    }
  }
}

async function deleteUploadsOf(
  context: FunctionsContext,
  collection: CollectionDefinition,
  snapshot: DocumentSnapshot,
): Promise<void> {
  const urls = listUploadUrls(collection, snapshot);
  const urlsByUploaderId = groupBy(urls, (url) => parseMediaUrl(url)?.memberId ?? '');
  for (const [uploaderId, ownedUrls] of Object.entries(urlsByUploaderId)) {
    await deleteOwnedObjects(context, 'uploads', uploaderId, ownedUrls);
  }
}

/** Deletes each match after its dependents and uploads, so that a later run finds what remains. */
function deleteDocuments(
  context: FunctionsContext,
  collection: CollectionDefinition,
  query: Query,
): Promise<void> {
  return drainQuery(query, async (batch, snapshot) => {
    await deleteDependents(context, snapshot.ref);
    await deleteUploadsOf(context, collection, snapshot);
    batch.delete(snapshot.ref);
  });
}

/** Deletes the documents whose `field` holds `value`, with their dependents and uploads. Resumable. */
export async function deleteDocumentsByField(
  context: FunctionsContext,
  collection: CollectionDefinition,
  field: string,
  value: string,
): Promise<void> {
  for (const query of await queryByField(context.firestore, collection, field, value)) {
    await deleteDocuments(context, collection, query);
  }
}
