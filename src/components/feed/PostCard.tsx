import type { Group, Post } from '@clubroom/domain';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../hooks/useIsRouteSelected';
import { isPublished, type LocalContent } from '../../store/outbox/contentOverlay';
import { createStyles } from '../../theme';
import { Card } from '../common/Card';
import { CollapsedContent } from './CollapsedContent';
import { FeedCell } from './FeedCell';
import { PostContent } from './PostContent';

interface PostCardProps {
  post: LocalContent<Post>;
  group: Group | null | undefined;
  isAuthorBlocked: boolean;
}

export const PostCard = memo(function PostCard({
  post,
  group,
  isAuthorBlocked,
}: PostCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isSelected = useIsRouteSelected('PostDetail', { postId: post.id });
  const canOpen = isPublished(post);
  const openPost = (): void => navigation.navigate('PostDetail', { postId: post.id });

  // The card holds other controls, so screen readers and keyboards open it by its comments button.
  return (
    <FeedCell>
      <Card isPadded={false} isSelected={isSelected}>
        <CollapsedContent
          kind="post"
          content={post}
          groupId={post.groupId}
          isAuthorBlocked={isAuthorBlocked}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={canOpen ? openPost : undefined}
            style={({ pressed }) => canOpen && pressed && styles.pressed}
          >
            <PostContent post={post} group={group} onCommentsPress={openPost} />
          </Pressable>
        </CollapsedContent>
      </Card>
    </FeedCell>
  );
});

const useStyles = createStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.pressed },
}));
