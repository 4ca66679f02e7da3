import { isPostPinned, type Post } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupPostsApi } from '../../../api/groupPosts.api';
import { Card } from '../../../components/common/Card';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSubscription } from '../../../hooks/useSubscription';
import { getContentSummary } from '../../../utils/getContentSummary';
import { getShortName } from '../../../utils/members/getShortName';
import { useStyles } from './styles';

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

export function PinnedPosts({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value = [] } = useSubscription(groupPostsApi.endpoints.getPinnedPosts, { groupId });
  // Another query may have a newer version of a post in the cached result.
  const posts = value.filter(isPostPinned);
  if (posts.length === 0) return null;
  return (
    <View style={styles.pinnedPosts}>
      <Card role="group" aria-label={t('groups.pins.heading')} isPadded={false}>
        {posts.map((post) => (
          <PinnedPostRow key={post.id} post={post} />
        ))}
      </Card>
    </View>
  );
}
