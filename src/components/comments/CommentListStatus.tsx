import { isThreadParticipant, type Comment, type Thread } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThreadFollow } from '../../hooks/feed/useThreadFollow';
import { useAccount } from '../../hooks/useAccount';
import type { PaginatedList } from '../../hooks/usePaginatedList';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { SectionHeading } from '../common/SectionHeading';
import { Skeleton } from '../common/Skeleton';
import { useStyles } from './styles';

function FollowButton({ thread }: { thread: Thread }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isFollowing, toggleFollow } = useThreadFollow(thread);
  if (isFollowing === undefined) return null;
  return (
    <Button
      variant="text"
      isCompact
      requiresConnection
      icon={isFollowing ? 'notifications-off-outline' : 'notifications-outline'}
      label={t(isFollowing ? 'comments.follow.stop' : 'comments.follow.start')}
      onPress={toggleFollow}
      style={styles.followButton}
    />
  );
}

/** What precedes the comments: their heading, their loading state and the paging control. */
export function CommentListStatus({
  thread,
  comments,
}: {
  thread: Thread;
  comments: PaginatedList<Comment>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOpen = isThreadParticipant(useAccount(), thread) && thread.commentLock === null;
  return (
    <View style={styles.commentsSection}>
      <View style={styles.heading}>
        <SectionHeading title={t('feed.comment.heading')} isPadded={false} />
        {isOpen && <FollowButton thread={thread} />}
      </View>
      <AsyncContent
        isInline
        result={comments}
        skeleton={<Skeleton count={2} />}
        empty={
          <AppText variant="small" color="textSecondary" isCentered style={styles.emptyComments}>
            {t(isOpen ? 'feed.comment.empty' : 'comments.none')}
          </AppText>
        }
      >
        {() =>
          comments.hasOlder && (
            <Button
              variant="text"
              isCompact
              requiresConnection={comments.isPartial}
              label={t('feed.comment.showEarlier')}
              isLoading={comments.isLoadingOlder}
              onPress={comments.loadOlder}
            />
          )
        }
      </AsyncContent>
    </View>
  );
}
