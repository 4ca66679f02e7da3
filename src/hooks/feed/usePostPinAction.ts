import { canModerateGroup, isPostPinned, type Group, type Post } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { groupPostsApi } from '../../api/groupPosts.api';
import type { SheetAction } from '../../context/DialogContext';
import { showErrorToast, showToast } from '../../utils/toast';
import { useWriteRestriction } from '../moderation/useWriteRestriction';
import { useAccount } from '../useAccount';
import { useAppDispatch } from '../useAppStore';

/** Returns Pin or Unpin for the menu of `post`, or false if the member may use neither. */
export function usePostPinAction(post: Post, group: Group | null | undefined): SheetAction | false {
  const { t } = useTranslation();
  const account = useAccount();
  const dispatch = useAppDispatch();
  const restriction = useWriteRestriction(group, 'post');
  const canPin = post.isNews
    ? account.isOrganizationAdmin
    : !!group && !restriction && canModerateGroup(account, group.id);
  if (!canPin) return false;

  const keyPrefix = post.isNews ? 'news' : 'groups.pins';
  const wasPinned = isPostPinned(post);
  const setPinned = (isPinned: boolean): Promise<null> =>
    dispatch(
      groupPostsApi.endpoints.setPostPinned.initiate({
        groupId: post.groupId,
        postId: post.id,
        isPinned,
      }),
    ).unwrap();
  return {
    label: t(wasPinned ? 'groups.pins.unpin' : `${keyPrefix}.pin`),
    icon: wasPinned ? 'pin' : 'pin-outline',
    requiresConnection: true,
    onPress: async () => {
      await setPinned(!wasPinned);
      showToast(t(wasPinned ? 'groups.pins.unpinned' : `${keyPrefix}.pinned`), {
        onUndo: () => void setPinned(wasPinned).catch(showErrorToast),
      });
    },
  };
}
