import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../context/DialogContext';
import { showToast } from '../../utils/toast';
import { useMemberSummary } from '../members/useMemberSummary';
import { useEnqueueOperation } from '../outbox/useEnqueueOperation';
import { useDialogs } from '../useDialogs';
import { useBlockedMemberIds } from './useBlockedMemberIds';

/** Returns Block, which first explains its effects, or Unblock if the member is blocked. */
export function useBlockAction(blockedMemberId: string): SheetAction {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const name = useMemberSummary(blockedMemberId).displayName;
  const blockedMemberIds = useBlockedMemberIds();
  const enqueueOperation = useEnqueueOperation();

  function saveBlock(isBlocked: boolean, onQueued?: () => void): void {
    enqueueOperation(
      { type: 'setMemberBlocked', payload: { blockedMemberId, isBlocked } },
      onQueued,
    );
  }

  async function blockMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('chats.blocks.confirmTitle', { name }),
      message: t('chats.blocks.explanation'),
      confirmLabel: t('chats.blocks.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    saveBlock(true, () => showToast(t('chats.blocks.blocked', { name })));
  }

  function unblockMember(): void {
    saveBlock(false, () =>
      showToast(t('chats.blocks.unblocked', { name }), { onUndo: () => saveBlock(true) }),
    );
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
