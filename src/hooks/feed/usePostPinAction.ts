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
  if (!group || restriction || !canModerateGroup(account, group.id)) return false;

  const wasPinned = isPostPinned(post);
  const setPinned = (isPinned: boolean): Promise<null> =>
    dispatch(
      groupPostsApi.endpoints.setPostPinned.initiate({
        groupId: group.id,
        postId: post.id,
        isPinned,
      }),
    ).unwrap();
  return {
    label: t(wasPinned ? 'groups.pins.unpin' : 'groups.pins.pin'),
    icon: wasPinned ? 'pin' : 'pin-outline',
    requiresConnection: true,
    onPress: async () => {
      await setPinned(!wasPinned);
      showToast(t(wasPinned ? 'groups.pins.unpinned' : 'groups.pins.pinned'), {
        onUndo: () => void setPinned(wasPinned).catch(showErrorToast),
      });
    },
  };
}
