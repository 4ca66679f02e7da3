import { getChannelKind, getOtherMemberId } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../context/DialogContext';
import { useMemberSummary } from '../members/useMemberSummary';
import { useMemberId } from '../useAccount';
import { useAppNavigation } from '../useAppNavigation';

/** Returns View group or View profile, or null if the chat has neither. */
export function useChatSubjectAction(channelId: string): SheetAction | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownId = useMemberId();
  const memberId = getOtherMemberId(channelId, ownId);
  const { status } = useMemberSummary(memberId ?? ownId);
  if (getChannelKind(channelId) === 'group') {
    return {
      label: t('messages.viewGroup'),
      icon: 'people-outline',
      onPress: () => navigation.navigate('Group', { groupId: channelId }),
    };
  }
  if (memberId === null || status === 'deleted') return null;
  return {
    label: t('messages.viewProfile'),
    icon: 'person-outline',
    onPress: () => navigation.navigate('MemberProfile', { memberId }),
  };
}
