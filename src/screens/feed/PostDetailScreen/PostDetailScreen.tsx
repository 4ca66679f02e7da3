import { toThread } from '@clubroom/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadScreen, type ThreadScreenHandle } from '../../../components/comments/ThreadScreen';
import { CollapsedContent } from '../../../components/feed/CollapsedContent';
import { PostContent } from '../../../components/feed/PostContent';
import { PostPlaceholderScreen } from '../../../components/feed/PostPlaceholderScreen';
import { InboxReadMarker } from '../../../components/inbox/InboxReadMarker';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { usePost } from '../../../hooks/feed/usePost';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { ScreenProps } from '../../../types/navigation';

export function PostDetailScreen({
  route,
}: ScreenProps<{ postId: string; commentId?: string }>): ReactElement {
  const { t } = useTranslation();
  const result = usePost(route.params.postId);
  const post = result.value;
  const group = useGroup(post?.groupId ?? null).value;
  const blockedMemberIds = useBlockedMemberIds();
  const threadRef = useRef<ThreadScreenHandle>(null);
  if (post?.deletedAt !== null) return <PostPlaceholderScreen result={result} />;

  return (
    <ThreadScreen
      ref={threadRef}
      title={t(post.isNews ? 'feed.news' : 'feed.post.title')}
      thread={toThread(post)}
      group={group}
      markedCommentId={route.params.commentId}
    >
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
          onCommentsPress={() => threadRef.current?.focusInput()}
        />
      </CollapsedContent>
      <InboxReadMarker type="post" id={post.id} />
    </ThreadScreen>
  );
}
