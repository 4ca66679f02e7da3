import {
  COLLECTION_DEFINITIONS,
  listUploaderIds,
  type CollectionDefinition,
} from '@clubroom/domain';
import { omit } from 'es-toolkit';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { toTimestamp } from '../core/documents';
import { drainQuery } from '../core/drainQuery';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteReleasedUploads, releaseUploads } from '../media/pendingUploads';
import { queryByField, queryCollection } from './queryByField';
import { createDocumentDeleter } from './recordDeletion';
import { listUploadUrls } from './uploadReferences';

interface Selection {
  collection: CollectionDefinition;
  query: Query;
}

function selectDependents({ firestore, parent, id, path }: DocumentReference): Selection[] {
  return COLLECTION_DEFINITIONS.flatMap((collection) => {
    if (collection.containerId === parent.id) {
      return [{ collection, query: firestore.doc(path).collection(collection.id) }];
    }
    const field = collection.parentFields?.[parent.id];
    if (field === undefined) return [];
    const value = field.endsWith('Path') ? path : id;
    // An id is unique only within its container: two channels can hold the same message id.
    const container = parent.parent;
    const documents =
      container !== null && container.parent.id === collection.containerId
        ? container.collection(collection.id)
        : queryCollection(firestore, collection);
    return [{ collection, query: documents.where(field, '==', value) }];
  });
}

/** Deletes each match after its dependents, so a later run finds what remains. Returns the released URLs. */
async function drainSelections(selections: Selection[]): Promise<string[]> {
  const releasedUrls: string[][] = [];
  for (const { collection, query } of selections) {
    const deleteDocument = createDocumentDeleter(query.firestore, collection);
    await drainQuery(query, async (batch, snapshot) => {
      const urls = listUploadUrls(collection, snapshot);
      releasedUrls.push(urls, await drainSelections(selectDependents(snapshot.ref)));
      releaseUploads(query.firestore, batch, urls);
      await deleteDocument(batch, snapshot);
    });
  }
  return releasedUrls.flat();
}

async function deleteSelections(context: FunctionsContext, selections: Selection[]): Promise<void> {
  const releasedUrls = await drainSelections(selections);
  for (const uploaderId of listUploaderIds(releasedUrls)) {
    await deleteReleasedUploads(context, uploaderId);
  }
}

/** Deletes the documents whose `field` holds `value`, with their dependents and uploads. Resumable. */
export async function deleteDocumentsByField(
  context: FunctionsContext,
  collection: CollectionDefinition,
  field: string,
  value: string,
): Promise<void> {
  const queries = await queryByField(context.firestore, collection, field, value);
  await deleteSelections(
    context,
    queries.map((query) => ({ collection, query })),
  );
}

export async function hasDependents(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<boolean> {
  const results = await Promise.all(
    selectDependents(reference).map(({ query }) => transaction.get(query.select().limit(1))),
  );
  return results.some(({ empty }) => !empty);
}

/** Deletes what is declared to depend on `reference`, with its uploads. Resumable. */
export function deleteDependents(
  context: FunctionsContext,
  reference: DocumentReference,
): Promise<void> {
  return deleteSelections(context, selectDependents(reference));
}

/** Deletes the documents that have outlived their collection's `retention` at `nowMs`. */
export async function deleteExpiredDocuments(
  context: FunctionsContext,
  nowMs = Date.now(),
): Promise<void> {
  for (const collection of COLLECTION_DEFINITIONS) {
    if (collection.retention === undefined) continue;
    const { startField, durationMs } = collection.retention;
    const cutoff = toTimestamp(nowMs - durationMs);
    const query = queryCollection(context.firestore, collection).where(startField, '<', cutoff);
    // A device detects expiry by itself, so it keeps its replica.
    await deleteSelections(context, [
      { collection: omit(collection, ['replicaOwnerField']), query },
    ]);
  }
}
