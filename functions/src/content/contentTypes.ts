import {
  collections,
  commentSchema,
  getThreadKey,
  messageSchema,
  postSchema,
  timestampSchema,
  type AttachmentOwnerType,
  type CollectionDefinition,
  type Comment,
  type Content,
  type Message,
  type Post,
} from '@clubroom/domain';
import type { z } from 'zod';
import { aggregates } from '../aggregates/aggregates';
import { updateAggregate } from '../aggregates/updateAggregate';
import { unpinDeletedMessage } from '../chats/pins';
import { unarchiveChats } from '../chats/unarchiveChats';
import { updateChannel } from '../chats/updateChannel';
import type { DocumentChange } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendNotice } from '../notices/sendNotice';
import {
  sendMessageNotification,
  sendPostNotification,
} from '../notifications/contentNotifications';
import { removeInboxComment } from '../notifications/inboxDeletions';
import { sendCommentNotification } from '../threads/sendCommentNotification';
import { updateSharedKinds } from './sharedKinds';

/** What differs between posts, comments and messages. `handleContentWrite` does the rest. */
export interface ContentType<TContent extends Content> {
  kind: Exclude<AttachmentOwnerType, 'event'>;
  collection: CollectionDefinition;
  schema: z.ZodType<TContent>;
  getAuthorId: (content: TContent) => string;
  /** Runs after each creation, edit and deletion. Must be idempotent. */
  updateDerivedData?: (
    context: FunctionsContext,
    content: TContent,
    change: DocumentChange,
  ) => Promise<unknown>;
  sendNotification: (context: FunctionsContext, content: TContent) => Promise<void>;
}

export const postType: ContentType<Post> = {
  kind: 'post',
  collection: collections.posts,
  schema: postSchema,
  getAuthorId: ({ authorId }) => authorId,
  updateDerivedData: async (context, post, { before, after }) => {
    await updateSharedKinds(after);
    if (post.isOfficialNotice && !before.exists) await sendNotice(context, post);
  },
  sendNotification: sendPostNotification,
};

export const commentType: ContentType<Comment> = {
  kind: 'comment',
  collection: collections.comments,
  schema: commentSchema,
  getAuthorId: ({ authorId }) => authorId,
  updateDerivedData: ({ firestore }, comment, change) =>
    Promise.all([
      updateAggregate(aggregates[`${getThreadKey(comment).kind}CommentCount`], change),
      comment.deletedAt !== null && removeInboxComment(firestore, comment.id),
    ]),
  sendNotification: sendCommentNotification,
};

export const messageType: ContentType<Message> = {
  kind: 'message',
  collection: collections.messages,
  schema: messageSchema,
  getAuthorId: ({ senderId }) => senderId,
  updateDerivedData: ({ firestore }, message, { before, after }) =>
    Promise.all([
      updateChannel(
        firestore,
        message.channelId,
        timestampSchema.parse(after.updateTime),
        before.exists ? undefined : message.id,
      ),
      !before.exists && unarchiveChats(firestore, message),
      message.deletedAt !== null && unpinDeletedMessage(firestore, message),
      updateSharedKinds(after),
    ]),
  sendNotification: sendMessageNotification,
};
