import { canPublishAnywhere } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { JoinGroupPrompt } from '../../../components/feed/JoinGroupPrompt';
import { PostPlaceholderScreen } from '../../../components/feed/PostPlaceholderScreen';
import { usePost } from '../../../hooks/feed/usePost';
import { useAccount } from '../../../hooks/useAccount';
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

export function PostComposerScreen({
  route,
}: ScreenProps<{ groupId?: string; postId?: string }>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { groupId = null, postId } = route.params;
  if (postId !== undefined) return <PostEditor postId={postId} />;
  if (canPublishAnywhere(account)) return <PostForm original={null} presetGroupId={groupId} />;
  return (
    <Screen title={t('feed.newPost')}>
      <JoinGroupPrompt title={t('feed.composer.noGroups')} />
    </Screen>
  );
}
