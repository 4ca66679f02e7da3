import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ParticipantScreen } from '../../../components/chats/ParticipantScreen';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { GroupMemberList } from '../../../components/groups/GroupMemberList';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { ScreenProps } from '../../../types/navigation';

export function GroupChatMembersScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const result = useGroup(groupId);
  return (
    <ParticipantScreen
      channelId={groupId}
      title={t('chatInfo.participants')}
      subtitle={result.value?.name}
      background="surface"
    >
      <AsyncContent result={result}>{(group) => <GroupMemberList group={group} />}</AsyncContent>
    </ParticipantScreen>
  );
}
