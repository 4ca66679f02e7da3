import {
  getDirectChannelId,
  getMembershipState,
  type Group,
  type GroupMembership,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../../components/members/MemberRow';
import type { SheetAction } from '../../../context/DialogContext';
import { useDepartureActions } from '../../../hooks/groups/useDepartureActions';
import type { MemberActions } from '../../../hooks/groups/useMemberActions';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatMonthYear } from '../../../utils/formatDate';

/** Returns a function that opens the actions that apply to a membership, request or ban. */
export function useMemberMenu(
  group: Group,
  { createSheetAction }: MemberActions,
): (membership: GroupMembership) => void {
  const { t } = useTranslation();
  const { showActionSheet } = useDialogs();
  const navigation = useAppNavigation();
  const ownId = useMemberId();
  const getMember = useMemberLookup();
  const { stepDown, leave } = useDepartureActions(group);

  function listActions(membership: GroupMembership): SheetAction[] {
    const { memberId, status } = membership;
    if (memberId === ownId) return [stepDown, leave];
    const state = getMembershipState(membership);
    const isAccountActive = getMember(memberId).status !== 'inactive';
    return compact<SheetAction | false>([
      state === 'member' && isAccountActive && createSheetAction('promote', memberId),
      state === 'admin' && createSheetAction('demote', memberId),
      state === 'banned' && createSheetAction('unban', memberId),
      isAccountActive && {
        label: t('groups.settings.memberActions.message'),
        icon: 'chatbubble-outline',
        onPress: () =>
          navigation.navigate('Conversation', { channelId: getDirectChannelId(ownId, memberId) }),
      },
      status === 'active' && createSheetAction('remove', memberId),
      status !== 'banned' && createSheetAction('ban', memberId),
    ]);
  }

  return (membership) => {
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
  };
}
