import { canPublishPost, type Group, type Post, type WriteRestriction } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import {
  useContentComposer,
  type ContentComposer,
} from '../../../hooks/content/useContentComposer';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useWriteRestriction } from '../../../hooks/moderation/useWriteRestriction';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import type { Draft } from '../../../reducers/drafts.reducer';

export interface PostComposer extends ContentComposer {
  /** Undefined for news, and until a group is chosen. */
  group: Group | undefined;
  restriction: WriteRestriction | null;
  isEdit: boolean;
  canPublishNews: boolean;
  /** False where the shared link never shows the text. */
  canEnablePreview: boolean;
  confirmDiscard: () => Promise<void>;
}

export function usePostComposer(original: Post | null, presetGroupId: string | null): PostComposer {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const myGroups = useMyGroups().value;
  const isEdit = original !== null;

  const getGroupId = ({ isNews, groupId }: Draft) => (isNews ? null : (groupId ?? presetGroupId));

  const composer = useContentComposer({
    draftKey: `post/${presetGroupId ?? 'feed'}`,
    getDestination: (draft) => ({
      kind: 'post',
      groupId: getGroupId(draft),
      isPublicPreviewEnabled: draft.isPublicPreviewEnabled,
    }),
    original,
    onQueued: () => navigation.goBack(),
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('feed.composer.discardTitle'),
      message: t('feed.composer.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) composer.discardDraft();
  }

  const { draft } = composer;
  const group = myGroups?.find(({ id }) => id === getGroupId(draft));
  const restriction = useWriteRestriction(group, 'post');
  const canPublishNews = canPublishPost(account, null);
  return {
    ...composer,
    canSend:
      composer.canSend && (draft.isNews ? canPublishNews : group !== undefined && !restriction),
    canEnablePreview: draft.isNews || group?.visibility === 'public',
    group,
    restriction,
    isEdit,
    canPublishNews,
    confirmDiscard,
  };
}
