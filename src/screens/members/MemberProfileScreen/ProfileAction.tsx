import { getDirectChannelId } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { EditProfileButton } from '../../../components/members/EditProfileButton';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { MemberSummary } from '../../../types/MemberSummary';

/** The Message button, or the reason why `member` cannot be messaged. */
export function ProfileAction({ member }: { member: MemberSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownId = useMemberId();
  const isBlocked = useBlockedMemberIds().has(member.id);
  const blockAction = useBlockAction(member.id);

  if (member.id === ownId) return <EditProfileButton />;
  if (member.status === 'inactive')
    return <Notice tint="neutral" message={t('members.profile.inactive')} />;
  if (isBlocked) {
    return (
      <Notice
        tint="neutral"
        icon="ban-outline"
        message={t('members.profile.blocked')}
        action={blockAction}
      />
    );
  }
  return (
    <Button
      label={t('members.profile.message')}
      icon="chatbubble"
      disabled={member.status === 'loading'}
      onPress={() =>
        navigation.navigate('Conversation', { channelId: getDirectChannelId(ownId, member.id) })
      }
    />
  );
}
