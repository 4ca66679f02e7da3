import { getShareUrl } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../../components/common/IconButton';
import type { SheetAction } from '../../../context/DialogContext';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import type { MemberSummary } from '../../../types/MemberSummary';

/** Returns the header button that opens the menu of `member`'s profile. */
export function useProfileMenu(member: MemberSummary, isOwnProfile: boolean): IconAction {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { config, share } = useServices();
  const { showActionSheet } = useDialogs();
  const blockAction = useBlockAction(member.id);

  const shareAction: SheetAction = {
    label: t('members.profile.share'),
    description: t('members.profile.shareHint'),
    icon: 'share-outline',
    onPress: () =>
      share.share({
        message: t('members.profile.shareText', { name: member.displayName }),
        url: getShareUrl(config.linkBaseUrl, 'members', member.id),
      }),
  };
  const reportAction: SheetAction = {
    label: t('common.report'),
    icon: 'flag-outline',
    isDestructive: true,
    requiresConnection: true,
    onPress: () => navigation.navigate('ReportContent', { documentPath: `members/${member.id}` }),
  };
  const actions = isOwnProfile ? [shareAction] : [shareAction, blockAction, reportAction];

  return {
    icon: 'ellipsis-horizontal',
    label: t('common.moreOptions'),
    onPress: () => showActionSheet({ actions }),
  };
}
