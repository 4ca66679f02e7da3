import { COLLECTION_DEFINITIONS, collections } from '@clubroom/domain';
import { deleteDocumentsByField } from '../collections/deleteDocuments';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Deletes everything that belonged to the deleted group `groupId`. Idempotent and resumable. */
export async function deleteGroupContent(
  context: FunctionsContext,
  groupId: string,
): Promise<void> {
  for (const collection of COLLECTION_DEFINITIONS) {
    for (const [field, policy] of Object.entries(collection.groupFields ?? {})) {
      if (policy === 'delete') await deleteDocumentsByField(context, collection, field, groupId);
    }
  }
  await context.firestore.doc(collections.groupDeletions.getDocumentPath(groupId)).delete();
}

/** Completes the deletions that an error or a timeout interrupted. */
export async function resumeGroupDeletions(context: FunctionsContext): Promise<void> {
  const references = await context.firestore
    .collection(collections.groupDeletions.getPath())
    .listDocuments();
  for (const { id } of references) await deleteGroupContent(context, id);
}
