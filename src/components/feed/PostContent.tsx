import { canEditPost, collections, toThread, type Group, type Post } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SheetAction } from '../../context/DialogContext';
import { useCommentLockAction } from '../../hooks/feed/useCommentLockAction';
import { useContentMenu } from '../../hooks/feed/useContentMenu';
import { usePostPinAction } from '../../hooks/feed/usePostPinAction';
import { usePostSharing } from '../../hooks/feed/usePostSharing';
import { useWriteRestriction } from '../../hooks/moderation/useWriteRestriction';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isPublished, type LocalContent } from '../../store/outbox/contentOverlay';
import { createStyles } from '../../theme';
import { showErrorToast } from '../../utils/toast';
import { LinkedText } from '../common/LinkedText';
import { AttachmentList } from '../media/AttachmentList';
import { OutboxStatus } from '../outbox/OutboxStatus';
import { PollView } from '../polls/PollView/PollView';
import { ContentHeader } from './ContentHeader';
import { NewsHeading } from './NewsHeading';
import { NoticeActions } from './NoticeActions';
import { PostFooter } from './PostFooter';
import { PostText } from './PostText';

interface PostContentProps {
  post: LocalContent<Post>;
  group: Group | null | undefined;
  hasFullText?: boolean;
  onCommentsPress: () => void;
}

export function PostContent({
  post,
  group,
  hasFullText,
  onCommentsPress,
}: PostContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useAccount();
  const navigation = useAppNavigation();
  const restriction = useWriteRestriction(group, 'post');
  const { isLinkPublic, sharePost, disablePublicPreview } = usePostSharing(post, group);
  const pinAction = usePostPinAction(post, group);
  const lockAction = useCommentLockAction(toThread(post), group);
  const isOwn = post.authorId === account.id;

  const menuActions = compact<SheetAction | false>([
    canEditPost(account, post) &&
      !restriction && {
        label: t('common.edit'),
        icon: 'create-outline',
        requiresConnection: true,
        onPress: () => navigation.navigate('PostComposer', { postId: post.id }),
      },
    isOwn &&
      post.isPublicPreviewEnabled && {
        label: t('sharing.disablePreview'),
        icon: 'link-outline',
        requiresConnection: true,
        onPress: disablePublicPreview,
      },
    pinAction,
    lockAction,
    !!group && {
      label: t('feed.openGroup', { groupName: group.name }),
      icon: 'people-outline',
      onPress: () => navigation.navigate('Group', { groupId: group.id }),
    },
  ]);
  const openMenu = useContentMenu('post', post, post.groupId, menuActions);
  const documentPath = collections.posts.getDocumentPath(post.id);

  return (
    <View role="article" style={styles.post}>
      {post.isNews && (
        <NewsHeading
          news={post}
          documentPath={isOwn ? undefined : documentPath}
          isLarge={hasFullText}
        />
      )}
      <ContentHeader
        content={post}
        avatarSize={post.isNews ? 'sm' : 'md'}
        groupName={group?.name}
        isLinkPublic={isLinkPublic && (isOwn || hasFullText)}
        menuLabel={t('feed.post.options')}
        onOpenMenu={openMenu}
      />
      <OutboxStatus entry={post.outboxEntry} />
      <View style={[styles.body, !isPublished(post) && styles.unpublishedBody]}>
        {post.text !== '' &&
          (hasFullText ? (
            <LinkedText text={post.text} shouldLinkEmails shouldLinkMentions selectable />
          ) : (
            <PostText post={post} />
          ))}
        <AttachmentList documentPath={documentPath} attachments={post.attachments} />
        {post.poll && (
          <PollView
            key={post.id}
            poll={post.poll}
            content={post}
            documentPath={documentPath}
            groupId={post.groupId}
          />
        )}
      </View>
      {post.isOfficialNotice && isPublished(post) && <NoticeActions post={post} />}
      {isPublished(post) && (
        <PostFooter
          post={post}
          group={group}
          onCommentsPress={onCommentsPress}
          onShare={() => sharePost().catch(showErrorToast)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  post: { padding: spacing.lg, paddingBottom: spacing.xs },
  body: { gap: spacing.md, paddingTop: spacing.md },
  unpublishedBody: { paddingTop: 0, paddingBottom: spacing.md },
}));
