import { getOtherMemberId } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../../components/common/CardSection';
import { Tag } from '../../../components/common/Tag';
import { MemberRow } from '../../../components/members/MemberRow';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useChatSubjectAction } from '../../../hooks/chats/useChatSubjectAction';
import { useMemberId } from '../../../hooks/useAccount';
import { ActionCard } from './ActionCard';

export function DirectChatSections({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const memberId = useMemberId();
  const otherId = getOtherMemberId(channelId, memberId) ?? memberId;
  const profileAction = useChatSubjectAction(channelId);
  const blockAction = useBlockAction(otherId);
  return (
    <>
      <CardSection title={t('chatInfo.participants')} isPadded={false}>
        <MemberRow
          memberId={otherId}
          subtitle={profileAction?.label}
          hasChevron={profileAction !== null}
          onPress={profileAction?.onPress}
        />
        <MemberRow memberId={memberId} tags={<Tag label={t('messages.you')} tint="neutral" />} />
      </CardSection>
      {profileAction && <ActionCard actions={[blockAction]} />}
    </>
  );
}
