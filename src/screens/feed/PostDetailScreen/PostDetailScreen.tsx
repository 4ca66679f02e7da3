import type { ReactElement } from 'react';
import { PostPlaceholderScreen } from '../../../components/feed/PostPlaceholderScreen';
import { InboxReadMarker } from '../../../components/inbox/InboxReadMarker';
import { usePost } from '../../../hooks/feed/usePost';
import type { ScreenProps } from '../../../types/navigation';
import { PostThread } from './PostThread';

export function PostDetailScreen({ route }: ScreenProps<{ postId: string }>): ReactElement {
  const result = usePost(route.params.postId);
  return result.value?.deletedAt === null ? (
    <>
      <PostThread post={result.value} />
      <InboxReadMarker type="post" id={result.value.id} />
    </>
  ) : (
    <PostPlaceholderScreen result={result} />
  );
}
