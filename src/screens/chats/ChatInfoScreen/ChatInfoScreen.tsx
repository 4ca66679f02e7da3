import { getChannelKind } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ParticipantScreen } from '../../../components/chats/ParticipantScreen';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { useChatMenuActions } from '../../../hooks/chats/useChatMenuActions';
import type { ScreenProps } from '../../../types/navigation';
import { ActionCard } from './ActionCard';
import { ChatIdentity } from './ChatIdentity';
import { DirectChatSections } from './DirectChatSections';
import { GroupChatSections } from './GroupChatSections';
import { MultiChatSections } from './MultiChatSections';
import { SharedSection } from './SharedSection';

const SECTIONS_BY_KIND = {
  direct: DirectChatSections,
  multi: MultiChatSections,
  group: GroupChatSections,
};

export function ChatInfoScreen({ route }: ScreenProps<{ channelId: string }>): ReactElement {
  const { channelId } = route.params;
  const { t } = useTranslation();
  const chatActions = useChatMenuActions(channelId);
  const KindSections = SECTIONS_BY_KIND[getChannelKind(channelId)];
  return (
    <ParticipantScreen channelId={channelId} title={t('chatInfo.title')}>
      <FormScrollView>
        <ChatIdentity channelId={channelId} />
        <SharedSection channelId={channelId} />
        <ActionCard actions={chatActions} />
        <KindSections channelId={channelId} />
      </FormScrollView>
    </ParticipantScreen>
  );
}
