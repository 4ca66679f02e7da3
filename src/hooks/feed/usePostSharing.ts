import {
  canUpdatePost,
  collections,
  getShareUrl,
  getTextWithHeadline,
  type Group,
  type Post,
} from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { enqueueOperation } from '../../store/outbox/outboxActions';
import { useDisplayText } from '../content/useMentions';
import { useWriteRestriction } from '../moderation/useWriteRestriction';
import { useContentSharing } from '../sharing/useContentSharing';
import { useAccount } from '../useAccount';
import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';

interface PostSharing {
  isLinkPublic: boolean;
  sharePost: () => Promise<void>;
  disablePublicPreview: () => Promise<void>;
}

export function usePostSharing(post: Post, group: Group | null | undefined): PostSharing {
  const { t } = useTranslation();
  const account = useAccount();
  const canUpdate = useWriteRestriction(group, 'post') === null && canUpdatePost(account, post);
  const dispatch = useAppDispatch();
  const url = getShareUrl(useServices().config.linkBaseUrl, 'posts', post.id);
  const { shareTextAndLink, showContentChoice, showAudienceChoice } = useContentSharing(
    useDisplayText(getTextWithHeadline(post)),
    url,
  );

  const documentPath = collections.posts.getDocumentPath(post.id);
  const setPublicPreview = (isPublicPreviewEnabled: boolean) =>
    dispatch(
      enqueueOperation({ type: 'editContent', payload: { documentPath, isPublicPreviewEnabled } }),
    );

  // A group that has not loaded counts as restricted.
  const isRestricted = !post.isNews && group?.visibility !== 'public';

  async function sharePost(): Promise<void> {
    if (isRestricted) {
      showContentChoice('group');
    } else if (canUpdate && !post.isPublicPreviewEnabled) {
      showAudienceChoice({
        description: t('feed.composer.publicPreviewHint'),
        enablePublicPreview: () => setPublicPreview(true),
      });
    } else {
      await shareTextAndLink();
    }
  }

  return {
    isLinkPublic: post.isPublicPreviewEnabled && !isRestricted,
    sharePost,
    disablePublicPreview: () => setPublicPreview(false),
  };
}
