import { collections, type Post } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { CardSection } from '../../../components/common/CardSection';
import { ListRow } from '../../../components/common/ListRow';
import { MediaImage } from '../../../components/media/MediaImage';
import { useDisplayText } from '../../../hooks/content/useMentions';
import { useRecentPosts } from '../../../hooks/feed/useRecentPosts';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../theme';
import { formatRelativeTime } from '../../../utils/formatDate';

function PostRow({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const group = useGroup(post.groupId).value;
  const text = useDisplayText(post.text);
  const photo = post.attachments.find(({ kind }) => kind === 'photo');
  const details = compact([
    post.isNews ? t('feed.news') : group?.name,
    formatRelativeTime(post.createdAt, nowMs),
    post.commentCount > 0 && t('feed.commentCount', { count: post.commentCount }),
  ]);
  return (
    <ListRow
      title={
        <AppText numberOfLines={2}>
          {post.headline ||
            text.replace(/\s+/g, ' ') ||
            t(photo ? 'profiles.posts.photo' : 'profiles.posts.attachment')}
        </AppText>
      }
      subtitle={details.join(' · ')}
      trailing={
        photo && (
          <MediaImage
            url={photo.thumbnailUrl ?? photo.url}
            documentPath={collections.posts.getDocumentPath(post.id)}
            style={styles.thumbnail}
          />
        )
      }
      onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
    />
  );
}

interface RecentPostsProps {
  authorId: string;
  /** The author's groups that the viewer may see. */
  groupIds: string[];
}

export function RecentPosts({ authorId, groupIds }: RecentPostsProps): ReactElement | null {
  const { t } = useTranslation();
  const posts = useRecentPosts(authorId, groupIds);
  if (posts.length === 0) return null;
  return (
    <CardSection title={t('profiles.posts.title')} isPadded={false}>
      {posts.map((post) => (
        <PostRow key={post.id} post={post} />
      ))}
    </CardSection>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  thumbnail: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.sm,
    backgroundColor: colors.field,
  },
}));
