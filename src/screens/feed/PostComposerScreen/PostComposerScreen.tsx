import { canPublishAnywhere } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { JoinGroupPrompt } from '../../../components/feed/JoinGroupPrompt';
import { PostPlaceholderScreen } from '../../../components/feed/PostPlaceholderScreen';
import { usePost } from '../../../hooks/feed/usePost';
import { useScheduledNews } from '../../../hooks/feed/useScheduledNews';
import { useAccount } from '../../../hooks/useAccount';
import { useLastDefined } from '../../../hooks/useLastDefined';
import type { ScreenProps } from '../../../types/navigation';
import { PostForm } from './PostForm';

function PostEditor({ postId }: { postId: string }): ReactElement {
  const result = usePost(postId);
  return result.value?.deletedAt === null ? (
    <PostForm original={result.value} presetGroupId={null} />
  ) : (
    <PostPlaceholderScreen result={result} />
  );
}

/** The form stays open if the news is published meanwhile, so that the typed text is not lost. */
function ScheduledNewsEditor({ postId }: { postId: string }): ReactElement {
  const { value } = useScheduledNews();
  const news = useLastDefined(value?.find(({ id }) => id === postId));
  return news ? <PostForm original={news} presetGroupId={null} /> : <PostEditor postId={postId} />;
}

export function PostComposerScreen({
  route,
}: ScreenProps<{ groupId?: string; postId?: string; scheduledNewsId?: string }>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { groupId = null, postId, scheduledNewsId } = route.params;
  if (scheduledNewsId !== undefined) return <ScheduledNewsEditor postId={scheduledNewsId} />;
  if (postId !== undefined) return <PostEditor postId={postId} />;
  if (canPublishAnywhere(account)) return <PostForm original={null} presetGroupId={groupId} />;
  return (
    <Screen title={t('feed.newPost')}>
      <JoinGroupPrompt title={t('feed.composer.noGroups')} />
    </Screen>
  );
}
