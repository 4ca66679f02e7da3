import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { readPost } from '../content/readPost';
import type { FunctionsContext } from '../core/FunctionsContext';

/**
 * Sets `commentCount` from the current comments. It checks again after each write, so the last of
 * several concurrent calls corrects any outdated count, with no transaction to contend for.
 */
export async function syncCommentCount(context: FunctionsContext, postId: string): Promise<void> {
  const { firestore } = context;
  const post = await readPost(context, postId);
  if (post === null) return;
  const comments = firestore
    .collection(collections.comments.getPath())
    .where('postId', '==', postId)
    .where('deletedAt', '==', null);
  const commentCount = (await comments.count().get()).data().count;
  if (commentCount === post.commentCount) return;
  await firestore
    .doc(collections.posts.getDocumentPath(postId))
    .update({ commentCount, updatedAt: FieldValue.serverTimestamp() });
  await syncCommentCount(context, postId);
}
