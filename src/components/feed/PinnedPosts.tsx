import { isPostPinned, type Post } from '@clubroom/domain';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupPostsApi } from '../../api/groupPosts.api';
import { useBlockedMemberIds } from '../../hooks/chats/useBlockedMemberIds';
import { useDisplayText } from '../../hooks/content/useMentions';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSubscription } from '../../hooks/useSubscription';
import { getContentSummary } from '../../utils/getContentSummary';
import { getShortName } from '../../utils/members/getShortName';
import { Card } from '../common/Card';
import { NavigationRow } from '../common/NavigationRow';
import { FeedCell } from './FeedCell';
import { PinnedNewsCard } from './PinnedNewsCard';

function PinnedPostRow({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAuthorBlocked = useBlockedMemberIds().has(post.authorId);
  const name = getShortName(useMemberSummary(post.pinnedBy ?? post.authorId));
  const [firstLine = ''] = post.text.trim().split('\n', 1);
  const summary = useDisplayText(getContentSummary({ ...post, text: firstLine }));
  return (
    <NavigationRow
      icon="pin"
      title={isAuthorBlocked ? t('feed.post.blocked') : summary}
      subtitle={t('groups.pins.pinnedBy', { name })}
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
    />
  );
}

interface PinnedPostsProps {
  /** Null for news, whose latest pin shows with its cover. */
  groupId: string | null;
  /** The posts that are already shown next to the pins. */
  excludedPosts?: readonly Post[];
}

export function PinnedPosts({ groupId, excludedPosts = [] }: PinnedPostsProps): ReactElement {
  const { t } = useTranslation();
  const { value = [] } = useSubscription(groupPostsApi.endpoints.getPinnedPosts, { groupId });
  // Another query may have a newer version of a post in the cached result.
  const posts = differenceBy(value.filter(isPostPinned), excludedPosts, ({ id }) => id);
  const featuredPost = groupId === null ? posts[0] : undefined;
  const listedPosts = posts.filter((post) => post !== featuredPost);
  return (
    <>
      {featuredPost && <PinnedNewsCard post={featuredPost} />}
      {listedPosts.length > 0 && (
        <FeedCell>
          <Card role="group" aria-label={t('groups.pins.heading')} isPadded={false}>
            {listedPosts.map((post) => (
              <PinnedPostRow key={post.id} post={post} />
            ))}
          </Card>
        </FeedCell>
      )}
    </>
  );
}
