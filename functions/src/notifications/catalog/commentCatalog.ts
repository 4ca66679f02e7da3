import { collections, type NotificationParameters, type Thread } from '@clubroom/domain';
import { readContent } from '../../content/readContent';
import { resolveMentionNames } from '../../content/resolveMentionNames';
import type {
  NotificationCatalog,
  NotificationDefinition,
  NotificationPolicy,
} from '../NotificationDefinition';

interface CommentPolicy extends NotificationPolicy {
  /** Keeps one inbox entry and one push for the whole thread. */
  isGroupedByThread?: true;
}

function defineCommentNotification(
  { isGroupedByThread, ...policy }: CommentPolicy,
  describeAction: (thread: Thread) => string,
): NotificationDefinition<NotificationParameters['comment']> {
  return {
    ...policy,
    maxCountPerHour: 5,
    render: async ({ commentId }, scope) => {
      const record = await readContent(scope, collections.comments.getDocumentPath(commentId));
      if (record?.kind !== 'comment') return null;
      const { content, thread } = record;
      if (content.deletedAt !== null || thread.isDeleted) return null;
      const photoCount = content.attachments.length;
      return {
        title: `${scope.actorName} ${describeAction(thread)}`,
        body:
          (await resolveMentionNames(scope, content.text)) ||
          (photoCount > 1 ? `Shared ${photoCount} photos` : 'Shared a photo'),
        target: { type: thread.kind === 'post' ? 'post' : 'eventComments', id: thread.id },
        replacedKind: 'comments',
        collapseId: commentId,
        ...(isGroupedByThread && {
          collapseId: `comments_${thread.id}`,
          occurredAt: content.createdAt,
        }),
      };
    },
  };
}

export const commentCatalog = {
  comment: defineCommentNotification(
    { kind: 'comments' },
    ({ kind }) => `commented on your ${kind}`,
  ),
  followedComment: defineCommentNotification(
    { kind: 'comments', isGroupedByThread: true },
    ({ kind }) => `commented on ${kind === 'post' ? 'a post' : 'an event'} you follow`,
  ),
  commentMention: defineCommentNotification(
    { kind: 'mentions' },
    () => 'mentioned you in a comment',
  ),
  commentReply: defineCommentNotification({ kind: 'mentions' }, () => 'replied to your comment'),
  commentReaction: defineCommentNotification(
    { kind: 'comments', isInboxOnly: true },
    () => 'reacted to your comment',
  ),
} satisfies Partial<NotificationCatalog>;
