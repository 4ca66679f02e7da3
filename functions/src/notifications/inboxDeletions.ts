import { collections, commentSchema, inboxEntrySchema } from '@clubroom/domain';
import { compact, maxBy, memoize, uniq, without } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { createDocumentDeleter } from '../collections/recordDeletion';
import { parseDocument } from '../core/documents';
import { drainQuery } from '../core/drainQuery';
import { retryOnConflict } from '../core/retryOnConflict';

/** Deletes the entries about the post, comment or message at `documentPath`. */
export function deleteInboxEntries(firestore: Firestore, documentPath: string): Promise<void> {
  return drainQuery(
    firestore
      .collection(collections.inboxEntries.getPath())
      .where('contentPaths', 'array-contains', documentPath),
    createDocumentDeleter(firestore, collections.inboxEntries),
  );
}

/** Rebuilds each entry that lists `commentId` from its other comments, or deletes it if none remains. */
export function removeInboxComment(firestore: Firestore, commentId: string): Promise<void> {
  const readComment = memoize(async (id: string) =>
    parseDocument(
      await firestore.doc(collections.comments.getDocumentPath(id)).get(),
      commentSchema,
    ),
  );
  const query = firestore
    .collection(collections.inboxEntries.getPath())
    .where('commentIds', 'array-contains', commentId);
  const deleteEntry = createDocumentDeleter(firestore, collections.inboxEntries);
  return retryOnConflict(() =>
    drainQuery(query, async (batch, snapshot) => {
      const entry = parseDocument(snapshot, inboxEntrySchema);
      const otherIds = without(entry?.commentIds ?? [], commentId);
      const comments = compact(await Promise.all(otherIds.map((id) => readComment(id)))).filter(
        ({ deletedAt, authorId }) => deletedAt === null && entry?.actorIds.includes(authorId),
      );
      const latestComment = maxBy(comments, ({ createdAt }) => createdAt);
      const precondition = { lastUpdateTime: snapshot.updateTime };
      if (latestComment === undefined) return deleteEntry(batch, snapshot, precondition);
      const authorIds = uniq(comments.map(({ authorId }) => authorId));
      const fields = {
        commentIds: comments.map(({ id }) => id),
        actorIds: [...without(authorIds, latestComment.authorId), latestComment.authorId],
        'parameters.commentId': latestComment.id,
        updatedAt: FieldValue.serverTimestamp(),
      };
      return batch.update(snapshot.ref, fields, precondition);
    }),
  );
}

/** Removes `actorId` from each entry, and deletes those that have no other actor. */
export function removeInboxActor(firestore: Firestore, actorId: string): Promise<void> {
  const deleteEntry = createDocumentDeleter(firestore, collections.inboxEntries);
  const fields = {
    actorIds: FieldValue.arrayRemove(actorId),
    updatedAt: FieldValue.serverTimestamp(),
  };
  return drainQuery(
    firestore
      .collection(collections.inboxEntries.getPath())
      .where('actorIds', 'array-contains', actorId),
    (batch, snapshot) =>
      (parseDocument(snapshot, inboxEntrySchema)?.actorIds.length ?? 0) > 1
        ? batch.update(snapshot.ref, fields)
        : deleteEntry(batch, snapshot),
  );
}
