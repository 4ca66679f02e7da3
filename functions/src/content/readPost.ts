import { collections, postSchema, type Post } from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

export async function readPost(
  { firestore }: Pick<FunctionsContext, 'firestore'>,
  postId: string,
): Promise<Post | null> {
  return parseDocument(
    await firestore.doc(collections.posts.getDocumentPath(postId)).get(),
    postSchema,
  );
}
