import type { Group, GroupAdminAction } from '@clubroom/domain';
import { without } from 'es-toolkit/array/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../api/memberships.api';
import type { SheetAction } from '../../context/DialogContext';
import type { IconName } from '../../types/icon';
import { showErrorToast, showToast } from '../../utils/toast';
import { useMemberLookup } from '../members/useMemberLookup';
import { useDialogs } from '../useDialogs';

type MemberAction = Exclude<GroupAdminAction, 'add' | 'decline'>;

const ICONS: Record<MemberAction, IconName> = {
  approve: 'checkmark-circle-outline',
  promote: 'shield-checkmark-outline',
  assignModerator: 'shield-half-outline',
  demote: 'shield-outline',
  remove: 'person-remove-outline',
  ban: 'ban-outline',
  unban: 'lock-open-outline',
};

const INVERSE_ACTIONS: Partial<Record<MemberAction, MemberAction>> = {
  promote: 'demote',
  demote: 'promote',
  unban: 'ban',
};

export interface MemberActions {
  /** Members whose change is in flight. */
  busyMemberIds: string[];
  runAction: (action: MemberAction, memberId: string) => Promise<void>;
  createSheetAction: (action: MemberAction, memberId: string) => SheetAction;
}

function isDestructive(action: MemberAction): action is 'remove' | 'ban' {
  return action === 'remove' || action === 'ban';
}

/** An admin's actions on one member. Each requires confirmation or, if reversible, offers Undo. */
export function useMemberActions(group: Group): MemberActions {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const getMember = useMemberLookup();
  const [manageMembers] = membershipsApi.useManageGroupMembersMutation();
  const [busyMemberIds, setBusyMemberIds] = useState<string[]>([]);

  async function sendAction(
    action: MemberAction,
    memberId: string,
    undoAction?: MemberAction,
  ): Promise<void> {
    const name = getMember(memberId).displayName;
    setBusyMemberIds((ids) => [...ids, memberId]);
    const { data, error } = await manageMembers({
      groupId: group.id,
      action,
      memberIds: [memberId],
    });
    setBusyMemberIds((ids) => without(ids, memberId));
    if (data === undefined) {
      showErrorToast(error);
    } else if (data.rejectedMemberIds.length > 0) {
      showToast(t('groups.settings.memberActions.rejected', { name }));
    } else if (data.changedMemberIds.length === 0) {
      showToast(t('groups.settings.memberActions.unchanged'));
    } else {
      showToast(t(`groups.settings.memberActions.results.${action}`, { name }), {
        onUndo: undoAction && (() => void sendAction(undoAction, memberId)),
      });
    }
  }

  async function runAction(action: MemberAction, memberId: string): Promise<void> {
    if (isDestructive(action)) {
      const keyPrefix = `groups.settings.memberActions.confirmations.${action}` as const;
      const isConfirmed = await confirm({
        title: t(`${keyPrefix}.title`, {
          name: getMember(memberId).displayName,
          groupName: group.name,
        }),
        message:
          action === 'remove' && group.visibility === 'public'
            ? t('groups.settings.memberActions.confirmations.remove.publicMessage')
            : t(`${keyPrefix}.message`),
        confirmLabel: t(`${keyPrefix}.confirm`),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await sendAction(action, memberId, INVERSE_ACTIONS[action]);
  }

  return {
    busyMemberIds,
    runAction,
    createSheetAction: (action, memberId) => ({
      label: t(`groups.settings.memberActions.labels.${action}`),
      icon: ICONS[action],
      isDestructive: isDestructive(action),
      requiresConnection: true,
      onPress: () => runAction(action, memberId),
    }),
  };
}
