import { MAX_CHAT_PARTICIPANT_COUNT, MIN_CHAT_PARTICIPANT_COUNT } from '@clubroom/domain';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chatsApi } from '../../../api/chats.api';
import { ChatNameSheet } from '../../../components/chats/ChatNameSheet';
import { RefusalNotice } from '../../../components/chats/RefusalNotice';
import { Screen } from '../../../components/common/Screen';
import { MemberPicker } from '../../../components/members/MemberPicker';
import { useInviteeSelection } from '../../../hooks/chats/useInviteeSelection';
import { useMemberSummaries } from '../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { selectChannelsById } from '../../../store/chats/channelSelectors';
import { formatNameList } from '../../../utils/groups/formatNameList';
import { getShortName } from '../../../utils/members/getShortName';

export function NewChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const memberId = useMemberId();
  const excludedIds = useMemo(() => [memberId], [memberId]);
  const { selectedIds, refusedIds, selectMembers, applyResult } = useInviteeSelection(
    MAX_CHAT_PARTICIPANT_COUNT - 1,
  );
  const names = formatNameList(useMemberSummaries(selectedIds).map(getShortName));
  const [idempotencyKey] = useState(useServices().generateId);
  const [sendCreation] = chatsApi.useCreateChatMutation();
  const [isNameSheetVisible, setIsNameSheetVisible] = useState(false);
  const [channelId, setChannelId] = useState<string | null>(null);
  const participantCount = selectedIds.length + 1;
  const hasEnoughParticipants = participantCount >= MIN_CHAT_PARTICIPANT_COUNT;

  // The response can precede the change of the account, without which the chat would open as closed.
  const isChannelLoaded = useAppSelector(
    (state) => channelId !== null && channelId in selectChannelsById(state),
  );
  useEffect(() => {
    if (channelId !== null && isChannelLoaded) navigation.replace('Conversation', { channelId });
  }, [navigation, channelId, isChannelLoaded]);

  async function createChat(name: string | null): Promise<void> {
    const result = await sendCreation({ idempotencyKey, memberIds: selectedIds, name }).unwrap();
    if (applyResult(result)) setChannelId(result.channelId);
  }

  return (
    <Screen
      title={t('multiChats.create.title')}
      subtitle={
        hasEnoughParticipants
          ? t('multiChats.create.count', { participantCount, maxCount: MAX_CHAT_PARTICIPANT_COUNT })
          : t('multiChats.create.hint')
      }
      background="surface"
    >
      <RefusalNotice memberIds={refusedIds} />
      <MemberPicker
        excludedIds={excludedIds}
        selectedIds={selectedIds}
        onSelectionChange={selectMembers}
        submitButton={{
          label: t('multiChats.create.next'),
          disabled: !hasEnoughParticipants,
          isLoading: channelId !== null,
          requiresConnection: true,
          onPress: () => setIsNameSheetVisible(true),
        }}
      />
      <ChatNameSheet
        isVisible={isNameSheetVisible}
        title={t('multiChats.create.nameTitle', { names })}
        submitLabel={t('multiChats.create.submit')}
        onSubmit={createChat}
        onClose={() => setIsNameSheetVisible(false)}
      />
    </Screen>
  );
}
