import { collections, postSchema, type Post } from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { resolveMentionNames } from './resolveMentionNames';

export async function readPost(
  { firestore }: Pick<FunctionsContext, 'firestore'>,
  postId: string,
): Promise<Post | null> {
  return parseDocument(
    await firestore.doc(collections.posts.getDocumentPath(postId)).get(),
    postSchema,
  );
}

/** `readPost` with names in place of the mention tokens, for a push, a mail or its page. */
export async function readResolvedPost(
  context: Pick<FunctionsContext, 'firestore'>,
  postId: string,
): Promise<Post | null> {
  const post = await readPost(context, postId);
  return post && { ...post, text: await resolveMentionNames(context, post.text) };
}
