import {
  canModerateRole,
  getDirectChannelId,
  isGroupAdmin,
  LEADER_ROLES,
  ROLE_ACTIONS,
  type Group,
  type GroupMembership,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../context/DialogContext';
import { useDepartureActions } from '../../hooks/groups/useDepartureActions';
import { useMemberActions } from '../../hooks/groups/useMemberActions';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { useSanctionActions } from '../../hooks/moderation/useSanctionActions';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDialogs } from '../../hooks/useDialogs';
import { formatMonthYear } from '../../utils/formatDate';
import { MemberRow } from '../members/MemberRow';
import { MemberMenuButton } from './MemberMenuButton';
import { RoleTitleSheet } from './RoleTitleSheet';

interface MemberMenu {
  renderButton: (membership: GroupMembership, isBusy?: boolean) => ReactElement;
  /** Rendered once, beside the list. */
  titleSheet: ReactElement;
}

/** The actions that the member's role allows on a membership, request or ban in `group`. */
export function useMemberMenu(group: Group, pausedIds: string[] = []): MemberMenu {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const navigation = useAppNavigation();
  const account = useAccount();
  const getMember = useMemberLookup();
  const { stepDown, leave } = useDepartureActions(group);
  const { busyMemberIds, createSheetAction } = useMemberActions(group);
  const { createSanctionAction, createResumeAction } = useSanctionActions();
  const [titleTarget, setTitleTarget] = useState<GroupMembership>();
  const groupId = group.id;
  const isAdmin = isGroupAdmin(account, groupId);

  function createTitleAction(membership: GroupMembership): SheetAction {
    return {
      label: t(`groups.roles.titleForm.${membership.title ? 'change' : 'add'}`),
      icon: 'ribbon-outline',
      requiresConnection: true,
      onPress: () => setTitleTarget(membership),
    };
  }

  function listOwnActions(membership: GroupMembership): SheetAction[] {
    const transferAdminRole: SheetAction = {
      label: t('groups.departure.transferAdminRole'),
      icon: 'swap-horizontal-outline',
      requiresConnection: true,
      onPress: () => navigation.navigate('GroupSuccessor', { groupId, departure: 'stepDown' }),
    };
    return [
      ...(isAdmin ? [createTitleAction(membership), transferAdminRole] : []),
      stepDown,
      leave,
    ];
  }

  function listRoleActions(membership: GroupMembership, isAccountActive: boolean): SheetAction[] {
    const { memberId, role } = membership;
    const roleActions = [...(isAccountActive ? LEADER_ROLES : []), 'member' as const]
      .filter((targetRole) => targetRole !== role)
      .map((targetRole) => createSheetAction(ROLE_ACTIONS[targetRole], memberId, membership));
    return role === 'member' ? roleActions : [createTitleAction(membership), ...roleActions];
  }

  function listActions(membership: GroupMembership): SheetAction[] {
    const { memberId, role, status } = membership;
    if (memberId === account.id) return listOwnActions(membership);
    const isAccountActive = getMember(memberId).status !== 'inactive';
    const canModerate = status === 'active' && canModerateRole(account, groupId, role);
    return compact<SheetAction | false>([
      ...(isAdmin && status === 'active' ? listRoleActions(membership, isAccountActive) : []),
      status === 'banned' && createSheetAction('unban', memberId, membership),
      isAccountActive && {
        label: t('groups.settings.memberActions.message'),
        icon: 'chatbubble-outline',
        onPress: () =>
          navigation.navigate('Conversation', {
            channelId: getDirectChannelId(account.id, memberId),
          }),
      },
      canModerate && pausedIds.includes(memberId) && createResumeAction({ groupId, memberId }),
      canModerate && createSanctionAction({ groupId, memberId }),
      canModerate && createSheetAction('remove', memberId),
      status === 'pending' && createSheetAction('ban', memberId),
    ]);
  }

  function openMenu(membership: GroupMembership): void {
    const { memberId, status, joinedAt } = membership;
    const joinDateLabel = t('groups.settings.memberActions.since', {
      groupName: group.name,
      date: formatMonthYear(joinedAt),
    });
    showActionSheet({
      header: (
        <MemberRow memberId={memberId} subtitle={status === 'active' ? joinDateLabel : null} />
      ),
      actions: listActions(membership),
    });
  }

  return {
    renderButton: (membership, isBusy = false) => (
      <MemberMenuButton
        memberId={membership.memberId}
        isBusy={isBusy || busyMemberIds.includes(membership.memberId)}
        onPress={() => openMenu(membership)}
      />
    ),
    titleSheet: (
      <RoleTitleSheet membership={titleTarget} onClose={() => setTitleTarget(undefined)} />
    ),
  };
}
