import { collections, type Post } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDisplayText } from '../../hooks/content/useMentions';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../hooks/useIsRouteSelected';
import { useNow } from '../../hooks/useNow';
import { createStyles } from '../../theme';
import { formatRelativeTime } from '../../utils/formatDate';
import { getContentSummary } from '../../utils/getContentSummary';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { MemberAvatar } from '../members/MemberAvatar';
import { FeedCell } from './FeedCell';
import { NewsHeading } from './NewsHeading';

interface PinnedNewsCardProps {
  post: Post;
  /** Replaces the byline. */
  actionLabel?: string;
}

/** A teaser of bounded height, so that a long pinned post cannot fill the first screen. */
export function PinnedNewsCard({ post, actionLabel }: PinnedNewsCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const summary = useDisplayText(getContentSummary({ ...post, headline: '' }));
  const { displayName } = useMemberSummary(post.authorId);
  const params = { postId: post.id };
  return (
    <FeedCell>
      <Card
        isSelected={useIsRouteSelected('PostDetail', params)}
        onPress={() => navigation.navigate('PostDetail', params)}
      >
        <NewsHeading news={post} documentPath={collections.posts.getDocumentPath(post.id)} />
        <AppText variant="small" color={post.headline ? 'textSecondary' : 'text'} numberOfLines={2}>
          {summary}
        </AppText>
        {actionLabel ? (
          <View style={styles.byline}>
            <AppText weight="semibold" color="primaryText" style={styles.bylineText}>
              {actionLabel}
            </AppText>
            <Icon name="chevron-forward" size="md" color="primaryText" />
          </View>
        ) : (
          <View style={styles.byline}>
            <MemberAvatar memberId={post.authorId} size="xs" />
            <AppText variant="small" color="textSecondary" style={styles.bylineText}>
              {[displayName, formatRelativeTime(post.createdAt, nowMs)].join(' · ')}
            </AppText>
          </View>
        )}
      </Card>
    </FeedCell>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  bylineText: { flex: 1 },
}));
