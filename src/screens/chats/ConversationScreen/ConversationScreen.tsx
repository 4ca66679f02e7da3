import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { useSuppressChannelPush } from '../../../hooks/chats/useSuppressChannelPush';
import type { ScreenProps } from '../../../types/navigation';
import { ConversationBody } from './ConversationBody';
import { useClosedReason } from './useClosedReason';
import { useConversationHeader } from './useConversationHeader';

/** With `messageId`, the conversation opens at that message and marks it. */
export function ConversationScreen({
  route,
}: ScreenProps<{ channelId: string; messageId?: string }>): ReactElement {
  const { channelId, messageId } = route.params;
  const { t } = useTranslation();
  const closedReason = useClosedReason(channelId);
  const headerProps = useConversationHeader(channelId, closedReason);
  useSuppressChannelPush(channelId);

  return (
    <Screen {...headerProps} background="surface" offlineMessage={t('messages.offlineBanner')}>
      <ConversationBody
        key={[channelId, messageId].join('/')}
        channelId={channelId}
        initialMessageId={messageId}
        closedReason={closedReason}
      />
    </Screen>
  );
}
