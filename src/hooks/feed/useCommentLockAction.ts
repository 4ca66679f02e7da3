import { getCommentLockRole, type Group, type Thread } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { commentsApi } from '../../api/comments.api';
import type { SheetAction } from '../../context/DialogContext';
import { showErrorToast, showToast } from '../../utils/toast';
import { useWriteRestriction } from '../moderation/useWriteRestriction';
import { useAccount } from '../useAccount';
import { useAppDispatch } from '../useAppStore';

/** Returns the action that closes or reopens `thread`, or false if the member may do neither. */
export function useCommentLockAction(
  thread: Thread,
  group: Group | null | undefined,
): SheetAction | false {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const role = getCommentLockRole(useAccount(), thread);
  const restriction = useWriteRestriction(group, 'comment');
  if (role === null || restriction) return false;

  const { kind, id } = thread;
  const wasClosed = thread.commentLock !== null;
  const setClosed = (isClosed: boolean): Promise<null> =>
    dispatch(commentsApi.endpoints.setCommentsClosed.initiate({ kind, id, isClosed })).unwrap();
  const showResult = (): void =>
    showToast(t(wasClosed ? 'comments.lock.reopened' : 'comments.lock.closed'), {
      onUndo: () => void setClosed(wasClosed).catch(showErrorToast),
    });
  return {
    label: t(wasClosed ? 'comments.lock.reopen' : 'comments.lock.close'),
    icon: wasClosed ? 'lock-open-outline' : 'lock-closed-outline',
    requiresConnection: true,
    onPress: () => setClosed(!wasClosed).then(showResult, showErrorToast),
  };
}
