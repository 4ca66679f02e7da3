import { collections, type Comment, type Group } from '@clubroom/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SheetAction } from '../../context/DialogContext';
import { useBlockedMemberIds } from '../../hooks/chats/useBlockedMemberIds';
import { useComment } from '../../hooks/feed/useComments';
import { useContentMenu } from '../../hooks/feed/useContentMenu';
import { useMemberId } from '../../hooks/useAccount';
import { isPublished, type LocalContent } from '../../store/outbox/contentOverlay';
import { LinkedText } from '../common/LinkedText';
import { Notice } from '../common/Notice';
import { CollapsedContent } from '../feed/CollapsedContent';
import { ContentHeader } from '../feed/ContentHeader';
import { FooterButton } from '../feed/FooterButton';
import { AttachmentList } from '../media/AttachmentList';
import { OutboxStatus } from '../outbox/OutboxStatus';
import { ReactionButtons } from '../reactions/ReactionButtons';
import { useStyles } from './styles';

interface RowProps {
  groupId: string | null;
  group: Group | null | undefined;
  isMarked: boolean;
  /** Each is undefined where the member cannot comment, and during an edit, which it would discard. */
  onEdit: ((commentId: string) => void) | undefined;
  onReply: ((comment: Comment) => void) | undefined;
}

export const CommentRow = memo(function CommentRow({
  comment,
  groupId,
  group,
  isMarked,
  onEdit,
  onReply,
}: RowProps & { comment: LocalContent<Comment> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = useMemberId() === comment.authorId;
  const isAuthorBlocked = useBlockedMemberIds().has(comment.authorId);
  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    requiresConnection: true,
    disabled: onEdit === undefined,
    onPress: () => onEdit?.(comment.id),
  };
  const openMenu = useContentMenu('comment', comment, groupId, isOwn ? [editAction] : []);

  return (
    <View role="article" style={[styles.column, isMarked && styles.marked]}>
      <View
        style={[
          styles.comment,
          comment.replyToId !== undefined && styles.reply,
          (isAuthorBlocked || comment.deletedAt !== null) && styles.collapsed,
        ]}
      >
        <CollapsedContent
          kind="comment"
          content={comment}
          groupId={groupId}
          isAuthorBlocked={isAuthorBlocked}
        >
          <>
            <ContentHeader
              content={comment}
              avatarSize={comment.replyToId ? 'xs' : 'sm'}
              menuLabel={t('feed.comment.options')}
              onOpenMenu={openMenu}
            />
            <View style={styles.commentBody}>
              {comment.text !== '' && (
                <LinkedText text={comment.text} shouldLinkEmails shouldLinkMentions selectable />
              )}
              <AttachmentList
                documentPath={collections.comments.getDocumentPath(comment.id)}
                attachments={comment.attachments}
              />
              <OutboxStatus entry={comment.outboxEntry} />
            </View>
            {isPublished(comment) && (
              <View style={styles.commentActions}>
                <ReactionButtons content={comment} groupId={groupId} group={group} />
                {onReply && (
                  <FooterButton
                    icon="arrow-undo-outline"
                    label={t('messages.menu.reply')}
                    onPress={() => onReply(comment)}
                  />
                )}
              </View>
            )}
          </>
        </CollapsedContent>
      </View>
    </View>
  );
});

/** Shows the parent of loaded replies, which the loaded pages lack. */
export function EarlierCommentRow({
  commentId,
  ...rowProps
}: RowProps & { commentId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const comment = useComment(commentId);
  if (comment) return <CommentRow comment={comment} {...rowProps} />;
  return (
    <View style={[styles.column, styles.comment]}>
      <Notice tint="neutral" icon="chatbubble-outline" message={t('comments.earlierComment')} />
    </View>
  );
}
