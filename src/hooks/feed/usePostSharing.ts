import { canEditPost, collections, getShareUrl, type Group, type Post } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { enqueueOperation } from '../../store/outbox/outboxActions';
import { useAccount } from '../useAccount';
import { useAppDispatch } from '../useAppStore';
import { useDialogs } from '../useDialogs';
import { useServices } from '../useServices';

interface PostSharing {
  sharePost: () => Promise<void>;
  disablePublicPreview: () => Promise<void>;
}

export function usePostSharing(post: Post, group: Group | null | undefined): PostSharing {
  const { t } = useTranslation();
  const account = useAccount();
  const dispatch = useAppDispatch();
  const { config, share } = useServices();
  const { confirm, showActionSheet } = useDialogs();

  const openShareSheet = () =>
    share.share({ message: post.text, url: getShareUrl(config.linkBaseUrl, 'posts', post.id) });
  const documentPath = collections.posts.getDocumentPath(post.id);
  const setPublicPreview = (isPublicPreviewEnabled: boolean) =>
    dispatch(
      enqueueOperation({ type: 'editContent', payload: { documentPath, isPublicPreviewEnabled } }),
    );

  function offerPublicPreview(): void {
    showActionSheet({
      title: t('feed.share.offerTitle'),
      actions: [
        {
          label: t('feed.share.anyone'),
          description: t('feed.composer.publicPreviewHint'),
          icon: 'globe-outline',
          requiresConnection: true,
          onPress: () => setPublicPreview(true).then(openShareSheet),
        },
        {
          label: t('feed.share.membersOnly'),
          description: t('feed.share.membersOnlyHint'),
          icon: 'lock-closed-outline',
          onPress: openShareSheet,
        },
      ],
    });
  }

  async function sharePost(): Promise<void> {
    // A group that has not loaded counts as restricted.
    if (!post.isNews && group?.visibility !== 'public') {
      const isConfirmed = await confirm({
        title: t('feed.share.restrictedTitle'),
        message: t('feed.share.restrictedMessage'),
        confirmLabel: t('common.share'),
      });
      if (isConfirmed) await openShareSheet();
    } else if (canEditPost(account, post) && !post.isPublicPreviewEnabled) {
      offerPublicPreview();
    } else {
      await openShareSheet();
    }
  }

  return { sharePost, disablePublicPreview: () => setPublicPreview(false) };
}
