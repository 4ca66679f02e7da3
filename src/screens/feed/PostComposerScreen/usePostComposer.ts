import { canPublishPost, type Group, type Post, type WriteRestriction } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import {
  useContentComposer,
  type ContentComposer,
} from '../../../hooks/content/useContentComposer';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useWriteRestriction } from '../../../hooks/moderation/useWriteRestriction';
import { useIsMailEnabled } from '../../../hooks/push/useIsMailEnabled';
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
  /** True while an official notice cannot be sent, because the organization's mail is off. */
  isMailRequired: boolean;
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
  const canPublishNews = canPublishPost(account, null);

  const getGroupId = ({ isNews, groupId }: Draft) => (isNews ? null : (groupId ?? presetGroupId));

  const composer = useContentComposer({
    draftKey: `post/${presetGroupId ?? 'feed'}`,
    getDestination: (draft) => ({
      kind: 'post',
      groupId: getGroupId(draft),
      isPublicPreviewEnabled: draft.isPublicPreviewEnabled,
      ...(draft.isOfficialNotice && { isOfficialNotice: true }),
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

  async function confirmNotice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notices.composer.confirmTitle'),
      message: t('notices.composer.confirmMessage'),
      confirmLabel: t('notices.composer.confirmLabel'),
    });
    if (isConfirmed) await composer.sendDraft();
  }

  const { draft } = composer;
  const isMailEnabled = useIsMailEnabled(canPublishNews).value;
  const isMailRequired = draft.isOfficialNotice && !isMailEnabled;
  const group = myGroups?.find(({ id }) => id === getGroupId(draft));
  const restriction = useWriteRestriction(group, 'post');
  return {
    ...composer,
    canSend:
      composer.canSend &&
      !isMailRequired &&
      (draft.isNews ? canPublishNews : group !== undefined && !restriction),
    sendDraft: draft.isOfficialNotice ? confirmNotice : composer.sendDraft,
    isMailRequired,
    canEnablePreview: draft.isNews || group?.visibility === 'public',
    group,
    restriction,
    isEdit,
    canPublishNews,
    confirmDiscard,
  };
}
