import { useTranslation } from 'react-i18next';
import { blocksApi } from '../../api/blocks.api';
import type { SheetAction } from '../../context/DialogContext';
import { showErrorToast, showToast } from '../../utils/toast';
import { useMemberSummary } from '../members/useMemberSummary';
import { useMemberId } from '../useAccount';
import { useDialogs } from '../useDialogs';
import { useBlockedMemberIds } from './useBlockedMemberIds';

/** Returns Block, which first explains its effects, or Unblock if the member is blocked. */
export function useBlockAction(blockedMemberId: string): SheetAction {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const memberId = useMemberId();
  const name = useMemberSummary(blockedMemberId).displayName;
  const blockedMemberIds = useBlockedMemberIds();
  const [setMemberBlocked] = blocksApi.useSetMemberBlockedMutation();

  function saveBlock(isBlocked: boolean): void {
    setMemberBlocked({ memberId, blockedMemberId, isBlocked }).unwrap().catch(showErrorToast);
  }

  async function blockMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chats.blocks.confirmTitle', { name }),
      message: t('chats.blocks.explanation'),
      confirmLabel: t('chats.blocks.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    saveBlock(true);
    showToast(t('chats.blocks.blocked', { name }));
  }

  function unblockMember(): void {
    saveBlock(false);
    showToast(t('chats.blocks.unblocked', { name }), { onUndo: () => saveBlock(true) });
  }

  const isBlocked = blockedMemberIds.has(blockedMemberId);
  return {
    label: t(isBlocked ? 'chats.blocks.unblock' : 'chats.blocks.block'),
    icon: 'ban-outline',
    isDestructive: !isBlocked,
    requiresConnection: true,
    onPress: isBlocked ? unblockMember : blockMember,
  };
}
