import {
  ROLE_ACTIONS,
  type Group,
  type GroupAdminAction,
  type GroupMembership,
} from '@clubroom/domain';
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
type FormerState = Pick<GroupMembership, 'role' | 'title' | 'banReason'>;

export const MEMBER_ACTION_ICONS: Record<MemberAction, IconName> = {
  approve: 'checkmark-circle-outline',
  promote: 'shield-checkmark-outline',
  assignModerator: 'shield-half-outline',
  demote: 'shield-outline',
  remove: 'person-remove-outline',
  ban: 'ban-outline',
  unban: 'lock-open-outline',
};

interface MemberActions {
  /** Members whose change is in flight. */
  busyMemberIds: string[];
  /** `formerState` is given for a change of role or an unban, and Undo restores it. */
  runAction: (action: MemberAction, memberId: string, formerState?: FormerState) => Promise<void>;
  createSheetAction: (
    action: MemberAction,
    memberId: string,
    formerState?: FormerState,
  ) => SheetAction;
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
  const [setRoleTitle] = membershipsApi.useSetRoleTitleMutation();
  const [busyMemberIds, setBusyMemberIds] = useState<string[]>([]);

  async function sendAction(
    action: MemberAction,
    memberId: string,
    { undoAction, banReason }: { undoAction?: () => Promise<void>; banReason?: string } = {},
  ): Promise<void> {
    const name = getMember(memberId).displayName;
    setBusyMemberIds((ids) => [...ids, memberId]);
    const { data, error } = await manageMembers({
      groupId: group.id,
      action,
      memberIds: [memberId],
      ...(banReason && { banReason }),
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
        onUndo: undoAction && (() => void undoAction().catch(showErrorToast)),
      });
    }
  }

  function confirmAction(action: 'remove' | 'ban', memberId: string): Promise<boolean> {
    const keyPrefix = `groups.settings.memberActions.confirmations.${action}` as const;
    return confirm({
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
  }

  async function restoreRole(memberId: string, { role, title }: FormerState): Promise<void> {
    await sendAction(ROLE_ACTIONS[role], memberId);
    if (title) await setRoleTitle({ groupId: group.id, memberId, title }).unwrap();
  }

  async function runAction(
    action: MemberAction,
    memberId: string,
    formerState?: FormerState,
  ): Promise<void> {
    if (isDestructive(action) && !(await confirmAction(action, memberId))) return;
    const undoAction =
      action === 'unban'
        ? () => sendAction('ban', memberId, { banReason: formerState?.banReason })
        : formerState && (() => restoreRole(memberId, formerState));
    await sendAction(action, memberId, { undoAction });
  }

  return {
    busyMemberIds,
    runAction,
    createSheetAction: (action, memberId, formerState) => ({
      label: t(`groups.settings.memberActions.labels.${action}`, { context: formerState?.role }),
      icon: MEMBER_ACTION_ICONS[action],
      isDestructive: isDestructive(action),
      requiresConnection: true,
      onPress: () => runAction(action, memberId, formerState),
    }),
  };
}
