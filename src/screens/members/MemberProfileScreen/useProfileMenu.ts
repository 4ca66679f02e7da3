import { canModerateRole, collections } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { membershipsApi } from '../../../api/memberships.api';
import type { IconAction } from '../../../components/common/IconButton';
import type { SheetAction } from '../../../context/DialogContext';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { createReportAction } from '../../../hooks/content/useContentActions';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { hasProfile } from '../../../hooks/members/memberSummaries';
import { useMemberDetails } from '../../../hooks/members/useMemberDetails';
import { useProfileLink } from '../../../hooks/members/useProfileLink';
import { useSanctionActions } from '../../../hooks/moderation/useSanctionActions';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSubscription } from '../../../hooks/useSubscription';
import type { MemberSummary } from '../../../types/MemberSummary';

/** Returns null unless the viewer moderates `member` in a group. With several, it prompts for one. */
function useSanctionAction(member: MemberSummary): SheetAction | null {
  const { t } = useTranslation();
  const account = useAccount();
  const { showActionSheet } = useDialogs();
  const { createSanctionAction } = useSanctionActions();
  const otherMemberId = hasProfile(member) && member.id !== account.id ? member.id : null;
  const listedGroupIds = useMemberDetails(otherMemberId).value?.groupIds;
  const { value: memberships } = useSubscription(
    membershipsApi.endpoints.getSharedMemberships,
    otherMemberId === null ? skipToken : { otherMemberId },
  );

  // The profile can list a group before its membership, which holds the role, has loaded.
  function canSanctionIn(groupId: string): boolean {
    const membership = memberships?.find((candidate) => candidate.groupId === groupId);
    if (!membership && !listedGroupIds?.includes(groupId)) return false;
    return canModerateRole(account, groupId, membership?.role ?? 'member');
  }

  const groupActions = (useMyGroups().value ?? [])
    .filter(({ id }) => canSanctionIn(id))
    .map(({ id, name }) => ({
      ...createSanctionAction({ groupId: id, memberId: member.id }),
      description: name,
    }));
  const [firstAction, secondAction] = groupActions;
  if (!secondAction) return firstAction ?? null;
  return {
    ...secondAction,
    description: undefined,
    onPress: () =>
      showActionSheet({
        title: t('moderation.sanction.chooseGroup'),
        actions: groupActions.map(({ description, onPress }) => ({
          label: description,
          icon: 'people-outline',
          onPress,
        })),
      }),
  };
}

/** Returns the header button that opens the menu of `member`'s profile. */
export function useProfileMenu(member: MemberSummary): IconAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { shareLink } = useProfileLink(member);
  const { showActionSheet } = useDialogs();
  const sanctionAction = useSanctionAction(member);
  const blockAction = useBlockAction(member.id);

  const shareAction: SheetAction = {
    label: t('members.profile.share'),
    description: t('members.profile.shareHint'),
    icon: 'share-outline',
    onPress: shareLink,
  };
  const reportAction: SheetAction = {
    ...createReportAction(navigation, {
      documentPath: collections.members.getDocumentPath(member.id),
      authorId: member.id,
      groupId: null,
    }),
    isDestructive: true,
  };
  const manageAction: SheetAction = {
    label: t('members.profile.manage'),
    icon: 'shield-checkmark-outline',
    onPress: () => navigation.navigate('RosterEntry', { memberId: member.id }),
  };
  const actions = [
    shareAction,
    ...(account.isOrganizationAdmin ? [manageAction] : []),
    ...(account.id === member.id ? [] : [blockAction, reportAction]),
    ...(sanctionAction ? [sanctionAction] : []),
  ];

  return {
    icon: 'ellipsis-horizontal',
    label: t('common.moreOptions'),
    onPress: () => showActionSheet({ actions }),
  };
}
