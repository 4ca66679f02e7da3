import {
  collections,
  commentSchema,
  getChannelGroupId,
  getThreadKey,
  messageSchema,
  postSchema,
  type Comment,
  type Message,
  type Post,
  type Thread,
} from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readThread } from '../threads/readThread';

/** `groupId` is null for content outside groups. */
export type ContentRecord = { authorId: string; groupId: string | null } & (
  | { kind: 'post'; content: Post }
  | { kind: 'comment'; content: Comment; thread: Thread }
  | { kind: 'message'; content: Message }
);

/** Reads the post, comment or message at `documentPath` with no access check, or returns null. */
export async function readContent(
  { firestore }: Pick<FunctionsContext, 'firestore'>,
  documentPath: string,
): Promise<ContentRecord | null> {
  const snapshot = await firestore.doc(documentPath).get();
  switch (snapshot.ref.parent.id) {
    case collections.posts.id: {
      const post = parseDocument(snapshot, postSchema);
      return (
        post && { kind: 'post', content: post, authorId: post.authorId, groupId: post.groupId }
      );
    }
    case collections.comments.id: {
      const content = parseDocument(snapshot, commentSchema);
      if (content === null) return null;
      const thread = await readThread(firestore, getThreadKey(content));
      return (
        thread && {
          kind: 'comment',
          content,
          thread,
          authorId: content.authorId,
          groupId: thread.groupId,
        }
      );
    }
    case collections.messages.id: {
      const content = parseDocument(snapshot, messageSchema);
      if (content === null || content.notice) return null;
      const groupId = getChannelGroupId(content.channelId);
      return { kind: 'message', content, authorId: content.senderId, groupId };
    }
    default:
      return null;
  }
}
