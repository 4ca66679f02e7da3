import { collections } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../../components/common/IconButton';
import type { SheetAction } from '../../../context/DialogContext';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useProfileLink } from '../../../hooks/members/useProfileLink';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import type { MemberSummary } from '../../../types/MemberSummary';

/** Returns the header button that opens the menu of `member`'s profile. */
export function useProfileMenu(member: MemberSummary): IconAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { shareLink } = useProfileLink(member);
  const { showActionSheet } = useDialogs();
  const blockAction = useBlockAction(member.id);

  const shareAction: SheetAction = {
    label: t('members.profile.share'),
    description: t('members.profile.shareHint'),
    icon: 'share-outline',
    onPress: shareLink,
  };
  const reportAction: SheetAction = {
    label: t('common.report'),
    icon: 'flag-outline',
    isDestructive: true,
    requiresConnection: true,
    onPress: () =>
      navigation.navigate('ReportContent', {
        documentPath: collections.members.getDocumentPath(member.id),
        authorId: member.id,
      }),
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
  ];

  return {
    icon: 'ellipsis-horizontal',
    label: t('common.moreOptions'),
    onPress: () => showActionSheet({ actions }),
  };
}
