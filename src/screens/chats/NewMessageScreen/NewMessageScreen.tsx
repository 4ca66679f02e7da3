import { getDirectChannelId, MAX_CHAT_PARTICIPANT_COUNT } from '@clubroom/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowIcon } from '../../../components/common/RowIcon';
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
        header={
          <ListRow
            leading={<RowIcon name="people" />}
            title={
              <AppText weight="semibold" color="primaryText">
                {t('multiChats.create.entry')}
              </AppText>
            }
            subtitle={t('multiChats.create.entryHint', { maxCount: MAX_CHAT_PARTICIPANT_COUNT })}
            onPress={() => navigation.replace('NewChat')}
          />
        }
        onSelect={(otherMemberId) =>
          navigation.replace('Conversation', {
            channelId: getDirectChannelId(memberId, otherMemberId),
          })
        }
      />
    </Screen>
  );
}
