import { isGroupMember, type FeedScope, type Post } from '@clubroom/domain';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import { feedApi } from '../../api/feed.api';
import { useBlockedMemberIds } from '../../hooks/chats/useBlockedMemberIds';
import { usePosts } from '../../hooks/feed/usePosts';
import { useGroup } from '../../hooks/groups/useGroup';
import { useMyGroups } from '../../hooks/groups/useMyGroups';
import { useAccount } from '../../hooks/useAccount';
import { useIsPictureCompact } from '../../hooks/useIsCompactHeight';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, useTheme } from '../../theme';
import { AppList } from '../common/AppList';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { PinnedView } from '../common/coverHeader/PinnedView';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { Spinner } from '../common/Spinner';
import { EmptyGroupPosts } from './EmptyGroupPosts';
import { JoinGroupPrompt } from './JoinGroupPrompt';
import { PinnedNewsCard } from './PinnedNewsCard';
import { PinnedPosts } from './PinnedPosts';
import { PostCard } from './PostCard';

function getPostType({ deletedAt, attachments }: Post): string {
  return deletedAt === null ? (attachments[0]?.kind ?? 'text') : 'removed';
}

interface PostListProps extends FeedScope {
  /** Scrolls with the posts, or with the empty state. */
  header?: ReactNode;
  /** Replaces the Feed's prompt to join a group, and stays after the first one is joined. */
  welcome?: ReactNode;
  /** Follows the first post, so that the first screen always reaches one, or the empty state. */
  afterFirstPost?: ReactNode;
}

export function PostList({
  groupId,
  filter,
  header,
  welcome,
  afterFirstPost,
}: PostListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isCompact = useIsPictureCompact();
  const posts = usePosts({ groupId, filter });
  const pageGroup = useGroup(groupId).value;
  const myGroups = useMyGroups().value;
  const blockedMemberIds = useBlockedMemberIds();
  const [refreshPosts, { isLoading: isRefreshing }] = feedApi.useRefreshPostsMutation();
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  async function refreshList(): Promise<void> {
    posts.flushNewPosts();
    if (isOnline) await refreshPosts(null);
    posts.retry();
  }

  // In a compact window, a whole notice would fill the first screen.
  const noticeCards = posts.unconfirmedNotices.map((post) =>
    isCompact ? (
      <PinnedNewsCard key={post.id} post={post} actionLabel={t('notices.open')} />
    ) : (
      <PostCard key={post.id} post={post} group={null} isAuthorBlocked={false} />
    ),
  );
  const needsGroup = groupId === null && filter !== 'news' && account.groupIds.length === 0;
  const introduction = welcome ?? (needsGroup && <JoinGroupPrompt />);
  // With more above it, the first post would start below the screen.
  const arePinsFirst = !introduction && noticeCards.length === 0;
  const pinnedNews = groupId === null && filter !== 'groups' && (
    <PinnedPosts
      groupId={null}
      excludedPosts={[...posts.unconfirmedNotices, ...posts.items.slice(0, 1)]}
    />
  );

  function renderEmptyState(): ReactElement {
    if (groupId !== null)
      return <EmptyGroupPosts groupId={groupId} isMember={isGroupMember(account, groupId)} />;
    if (welcome) return <View style={styles.welcome}>{welcome}</View>;
    if (filter === undefined || needsGroup) return <JoinGroupPrompt />;
    return (
      <EmptyState
        icon="newspaper-outline"
        title={t(noticeCards.length > 0 ? 'feed.endOfList' : `feed.emptyFilter.${filter}.title`)}
        message={t(`feed.emptyFilter.${filter}.message`)}
      />
    );
  }

  return (
    <AsyncContent
      result={posts}
      skeleton={
        <>
          {welcome}
          <Skeleton variant="cards" />
        </>
      }
      empty={
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          {header}
          {noticeCards}
          {renderEmptyState()}
          {afterFirstPost}
        </ScrollView>
      }
    >
      {(items) => (
        <>
          <AppList
            // New posts are buffered, so only the member's own action changes the first post. A new
            // list starts at it, whereas FlashList would undo a scroll with its offset correction.
            key={items.find(({ outboxEntry }) => outboxEntry?.status !== 'failed')?.id}
            ref={listRef}
            data={items}
            keyExtractor={(post) => post.id}
            getItemType={getPostType}
            renderItem={({ item: post, index }) => (
              <>
                <PostCard
                  post={post}
                  group={pageGroup ?? myGroups?.find((group) => group.id === post.groupId)}
                  isAuthorBlocked={blockedMemberIds.has(post.authorId)}
                />
                {index === 0 && !arePinsFirst && pinnedNews}
                {index === 0 && afterFirstPost}
              </>
            )}
            ListHeaderComponent={
              <>
                {header}
                {noticeCards}
                {introduction}
                {arePinsFirst && pinnedNews}
              </>
            }
            ListFooterComponent={
              <View style={styles.footer}>
                {posts.isLoadingOlder && isOnline && <Spinner />}
                {!posts.hasOlder && (
                  <AppText variant="small" color="textSecondary">
                    {t('feed.endOfList')}
                  </AppText>
                )}
              </View>
            }
            onScroll={posts.bufferNewPosts}
            onEndReached={posts.loadOlder}
            onEndReachedThreshold={2}
            refreshControl={
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={() => void refreshList()}
                tintColor={colors.primaryText}
                colors={[colors.primary]}
              />
            }
          />
          {posts.newPostCount > 0 && (
            <PinnedView style={styles.newPostsButton}>
              <Button
                isCompact
                icon="arrow-up"
                label={t('feed.newPosts', { count: posts.newPostCount })}
                onPress={posts.flushNewPosts}
              />
            </PinnedView>
          )}
        </>
      )}
    </AsyncContent>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  empty: { flexGrow: 1 },
  welcome: { paddingBottom: sizes.floatingButtonClearance },
  footer: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.floatingButtonClearance,
  },
  newPostsButton: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
}));
