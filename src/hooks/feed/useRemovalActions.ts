import { canModerateContent, type Comment, type Post } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { feedApi } from '../../api/feed.api';
import type { SheetAction } from '../../context/DialogContext';
import { useMemberSummary } from '../members/useMemberSummary';
import { useAccount } from '../useAccount';
import { useAppNavigation } from '../useAppNavigation';
import { useAppDispatch } from '../useAppStore';
import { useDialogs } from '../useDialogs';

/** Returns Delete for the author. Others get Report, and admins also Remove. */
export function useRemovalActions(
  kind: 'post' | 'comment',
  { id, authorId }: Post | Comment,
  groupId: string | null,
): SheetAction[] {
  const { t } = useTranslation();
  const account = useAccount();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirm } = useDialogs();
  const { displayName } = useMemberSummary(authorId);
  const documentPath = `${kind}s/${id}`;
  const isAuthor = authorId === account.id;
  const label = t(isAuthor ? 'common.delete' : 'common.remove');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: isAuthor
        ? t(`feed.${kind}.deleteTitle`)
        : t(`feed.${kind}.removeTitle`, { name: displayName }),
      message: t(`feed.${kind}.deleteMessage`),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { deleteOwnContent, removeContent } = feedApi.endpoints;
    if (isAuthor) await dispatch(deleteOwnContent.initiate({ documentPath })).unwrap();
    else await dispatch(removeContent.initiate({ documentPath })).unwrap();
  }

  const removeAction: SheetAction = {
    label,
    icon: 'trash-outline',
    isDestructive: true,
    requiresConnection: true,
    onPress: confirmRemoval,
  };
  const reportAction: SheetAction = {
    label: t('common.report'),
    icon: 'flag-outline',
    requiresConnection: true,
    onPress: () => navigation.navigate('ReportContent', { documentPath, authorId }),
  };
  if (isAuthor) return [removeAction];
  return canModerateContent(account, groupId) ? [reportAction, removeAction] : [reportAction];
}
