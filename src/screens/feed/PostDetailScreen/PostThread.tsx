import { canCommentOnPost, type Comment, type Post } from '@clubroom/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { AppList } from '../../../components/common/AppList';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { CollapsedContent } from '../../../components/feed/CollapsedContent';
import { PostContent } from '../../../components/feed/PostContent';
import { WriteRestrictionNotice } from '../../../components/moderation/WriteRestrictionNotice';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useComments } from '../../../hooks/feed/useComments';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useWriteRestriction } from '../../../hooks/moderation/useWriteRestriction';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { CommentComposer } from './CommentComposer';
import { CommentListStatus } from './CommentListStatus';
import { CommentRow } from './CommentRow';
import { useStyles } from './styles';

export function PostThread({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const canComment = canCommentOnPost(useAccount(), post);
  const group = useGroup(post.groupId).value;
  const restriction = useWriteRestriction(group, 'comment');
  const blockedMemberIds = useBlockedMemberIds();
  const comments = useComments(post);
  const oldestFirst = useMemo(() => [...comments.items].reverse(), [comments.items]);
  const [editedCommentId, setEditedCommentId] = useState<string | null>(null);
  const [sentCommentCount, setSentCommentCount] = useState(0);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const inputRef = useRef<TextInput>(null);

  const editedComment =
    comments.items.find(({ id, deletedAt }) => id === editedCommentId && deletedAt === null) ??
    null;
  useEffect(() => {
    if (sentCommentCount > 0) listRef.current?.scrollToEnd({ animated: false });
  }, [sentCommentCount]);

  const footer = restriction ? (
    <WriteRestrictionNotice restriction={restriction} style={styles.notice} />
  ) : canComment ? (
    <CommentComposer
      key={editedComment?.id}
      postId={post.id}
      original={editedComment}
      inputRef={inputRef}
      onSent={() => setSentCommentCount((count) => count + 1)}
      onEditEnd={() => setEditedCommentId(null)}
    />
  ) : (
    group && (
      <Notice
        message={t('feed.comment.membersOnly')}
        action={{
          label: t('feed.comment.viewGroup'),
          onPress: () => navigation.navigate('Group', { groupId: group.id }),
        }}
        style={styles.notice}
      />
    )
  );

  return (
    <Screen
      title={t(post.isNews ? 'feed.news' : 'feed.post.title')}
      subtitle={group?.name}
      background="surface"
      offlineMessage={canComment && !restriction ? t('feed.comment.offline') : undefined}
      footer={footer}
    >
      <AppList
        ref={listRef}
        data={oldestFirst}
        keyExtractor={(comment) => comment.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          <View style={styles.column}>
            <CollapsedContent
              kind="post"
              content={post}
              groupId={post.groupId}
              isAuthorBlocked={blockedMemberIds.has(post.authorId)}
            >
              <PostContent
                post={post}
                group={group}
                hasFullText
                onCommentsPress={() => inputRef.current?.focus()}
              />
            </CollapsedContent>
            <CommentListStatus comments={comments} />
          </View>
        }
        renderItem={({ item: comment }) => (
          <CommentRow
            comment={comment}
            post={post}
            isAuthorBlocked={blockedMemberIds.has(comment.authorId)}
            onEdit={editedComment === null && !restriction ? setEditedCommentId : undefined}
          />
        )}
      />
    </Screen>
  );
}
