import { canEditComment, collections, type Comment, type Post } from '@clubroom/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkedText } from '../../../components/common/LinkedText';
import { CollapsedContent } from '../../../components/feed/CollapsedContent';
import { ContentHeader } from '../../../components/feed/ContentHeader';
import { AttachmentList } from '../../../components/media/AttachmentList';
import { OutboxStatus } from '../../../components/outbox/OutboxStatus';
import type { SheetAction } from '../../../context/DialogContext';
import { useContentMenu } from '../../../hooks/feed/useContentMenu';
import { useAccount } from '../../../hooks/useAccount';
import type { LocalContent } from '../../../store/outbox/contentOverlay';
import { useStyles } from './styles';

interface CommentRowProps {
  comment: LocalContent<Comment>;
  post: Post;
  isAuthorBlocked: boolean;
  /** Undefined under a write restriction, and while an edit is open, which another would discard. */
  onEdit: ((commentId: string) => void) | undefined;
}

export const CommentRow = memo(function CommentRow({
  comment,
  post,
  isAuthorBlocked,
  onEdit,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canEdit = canEditComment(useAccount(), comment, post);
  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    requiresConnection: true,
    disabled: onEdit === undefined,
    onPress: () => onEdit?.(comment.id),
  };
  const openMenu = useContentMenu('comment', comment, post.groupId, canEdit ? [editAction] : []);

  return (
    <View role="article" style={[styles.column, styles.comment]}>
      <CollapsedContent
        kind="comment"
        content={comment}
        groupId={post.groupId}
        isAuthorBlocked={isAuthorBlocked}
      >
        <>
          <ContentHeader
            content={comment}
            avatarSize="sm"
            menuLabel={t('feed.comment.options')}
            onOpenMenu={openMenu}
          />
          <View style={styles.commentBody}>
            {comment.text !== '' && <LinkedText text={comment.text} shouldLinkEmails selectable />}
            <AttachmentList
              documentPath={collections.comments.getDocumentPath(comment.id)}
              attachments={comment.attachments}
            />
            <OutboxStatus entry={comment.outboxEntry} />
          </View>
        </>
      </CollapsedContent>
    </View>
  );
});
