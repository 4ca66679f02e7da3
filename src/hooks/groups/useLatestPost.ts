import { isGroupMember, isNewPost, type Post } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { groupPostsApi } from '../../api/groupPosts.api';
import {
  selectChatSources,
  selectJoinedAt,
  selectPrefsByChannelId,
} from '../../store/chats/channelSelectors';
import { useBlockedMemberIds } from '../chats/useBlockedMemberIds';
import { useAccount, useMemberId } from '../useAccount';
import { useAppSelector } from '../useAppStore';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useNow } from '../useNow';
import { useSubscription } from '../useSubscription';

interface LatestPost {
  post: Post;
  isNew: boolean;
}

/** Returns null for a non-member, a group without posts, and a post by a blocked member. */
export function useLatestPost(groupId: string): LatestPost | null {
  const account = useAccount();
  const nowMs = useNow();
  const blockedMemberIds = useBlockedMemberIds();
  const post = useSubscription(
    groupPostsApi.endpoints.getLatestPost,
    isGroupMember(account, groupId) ? { groupId } : skipToken,
  ).value?.[0];
  const joinedAt = useAppSelector((state) => selectJoinedAt(state, groupId));
  const hasPrefs = useAppSelector((state) => selectChatSources(state).prefs.value !== undefined);
  const postsReadAt = useAppSelector(
    (state) => selectPrefsByChannelId(state)[groupId]?.postsReadAt ?? account.initialPostsReadAt,
  );

  if (post?.deletedAt !== null || blockedMemberIds.has(post.authorId)) return null;
  const isNew =
    hasPrefs &&
    joinedAt !== null &&
    isNewPost(post, { memberId: account.id, joinedAt, postsReadAt }, nowMs);
  return { post, isNew };
}

/** Clears the new mark of `groupId`, on all of the member's devices, while its posts are visible. */
export function useMarkPostsRead(groupId: string, isPostListShown: boolean): void {
  const memberId = useMemberId();
  const isVisible = useIsScreenVisible() && isPostListShown;
  const latestPost = useLatestPost(groupId);
  // Another device may have stored a later time than the cached one.
  const arePrefsStale = useAppSelector((state) => selectChatSources(state).prefs.isStale);
  const [savePostsReadAt] = groupPostsApi.useSavePostsReadAtMutation();
  const readAt =
    latestPost?.isNew && isVisible && !arePrefsStale ? latestPost.post.createdAt : null;

  useEffect(() => {
    if (readAt !== null) void savePostsReadAt({ memberId, groupId, readAt });
  }, [savePostsReadAt, memberId, groupId, readAt]);
}
