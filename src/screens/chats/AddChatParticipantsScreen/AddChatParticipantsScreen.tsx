import { MAX_CHAT_PARTICIPANT_COUNT } from '@clubroom/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chatsApi } from '../../../api/chats.api';
import { ParticipantScreen } from '../../../components/chats/ParticipantScreen';
import { RefusalNotice } from '../../../components/chats/RefusalNotice';
import { MemberPicker } from '../../../components/members/MemberPicker';
import { useChannelParticipantIds } from '../../../hooks/chats/useChannelParticipantIds';
import { useInviteeSelection } from '../../../hooks/chats/useInviteeSelection';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { showErrorToast } from '../../../utils/toast';

export function AddChatParticipantsScreen({
  route,
}: ScreenProps<{ channelId: string }>): ReactElement {
  const { channelId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const participantIds = useChannelParticipantIds(channelId);
  const unavailableReasons = useMemo(
    () => new Map(participantIds?.map((id) => [id, t('multiChats.add.alreadyParticipant')])),
    [participantIds, t],
  );
  const { selectedIds, refusedIds, selectMembers, applyResult } = useInviteeSelection(
    MAX_CHAT_PARTICIPANT_COUNT - unavailableReasons.size,
  );
  const [sendAddition, { isLoading }] = chatsApi.useAddChatParticipantsMutation();

  async function addParticipants(): Promise<void> {
    const result = await sendAddition({ channelId, memberIds: selectedIds }).unwrap();
    if (applyResult(result)) navigation.goBack();
  }

  return (
    <ParticipantScreen
      channelId={channelId}
      title={t('multiChats.add.title')}
      subtitle={t('multiChats.add.hint')}
      background="surface"
    >
      <RefusalNotice memberIds={refusedIds} />
      <MemberPicker
        selectedIds={selectedIds}
        onSelectionChange={selectMembers}
        unavailableReasons={unavailableReasons}
        submitButton={
          selectedIds.length > 0 && {
            label: t('multiChats.add.submit', { count: selectedIds.length }),
            isLoading,
            requiresConnection: true,
            onPress: () => addParticipants().catch(showErrorToast),
          }
        }
      />
    </ParticipantScreen>
  );
}
