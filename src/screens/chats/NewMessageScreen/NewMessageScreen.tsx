import { getDirectChannelId } from '@clubroom/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { MemberPicker } from '../../../components/members/MemberPicker';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NewMessageScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const memberId = useMemberId();
  const excludedIds = useMemo(() => [memberId], [memberId]);
  return (
    <Screen title={t('chats.newMessage')} background="surface">
      <MemberPicker
        excludedIds={excludedIds}
        onSelect={(otherMemberId) =>
          navigation.replace('Conversation', {
            channelId: getDirectChannelId(memberId, otherMemberId),
          })
        }
      />
    </Screen>
  );
}
