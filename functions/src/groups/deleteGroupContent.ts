import { contentSchema } from '@clubroom/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteMatches } from '../core/deleteMatches';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteRemovedAttachments } from '../media/deleteRemovedAttachments';

function deleteAttachments(
  context: FunctionsContext,
  snapshot: QueryDocumentSnapshot,
  authorField: 'authorId' | 'senderId',
): Promise<void> {
  const attachments = parseDocument(snapshot, contentSchema)?.attachments ?? [];
  return deleteRemovedAttachments(context, String(snapshot.get(authorField)), attachments, []);
}

/** Deletes everything that belonged to the deleted group `groupId`. Idempotent and resumable. */
export async function deleteGroupContent(
  context: FunctionsContext,
  groupId: string,
): Promise<void> {
  const { firestore } = context;
  const queryByGroup = (collectionId: string): Query =>
    firestore.collection(collectionId).where('groupId', '==', groupId);
  const channel = firestore.doc(`channels/${groupId}`);

  await deleteMatches(queryByGroup('groupMemberships'));
  await deleteMatches(queryByGroup('posts'), async (post) => {
    await deleteMatches(
      firestore.collection('comments').where('postId', '==', post.id),
      (comment) => deleteAttachments(context, comment, 'authorId'),
    );
    await deleteAttachments(context, post, 'authorId');
  });
  await deleteMatches(channel.collection('messages'), (message) =>
    deleteAttachments(context, message, 'senderId'),
  );
  await firestore.recursiveDelete(channel);
  await deleteMatches(firestore.collection('chatPrefs').where('channelId', '==', groupId));
  await deleteMatches(queryByGroup('auditEntries'));
  await firestore.doc(`groupDeletions/${groupId}`).delete();
}

/** Completes the deletions that an error or a timeout interrupted. */
export async function resumeGroupDeletions(context: FunctionsContext): Promise<void> {
  const references = await context.firestore.collection('groupDeletions').listDocuments();
  for (const { id } of references) await deleteGroupContent(context, id);
}
