import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { useClearUnreadMark } from '../../../hooks/chats/useClearUnreadMark';
import { useSuppressChannelPush } from '../../../hooks/chats/useSuppressChannelPush';
import type { ScreenProps } from '../../../types/navigation';
import { ConversationBody } from './ConversationBody';
import { useClosedReason } from './useClosedReason';
import { useConversationHeader } from './useConversationHeader';

/** With `messageId`, the conversation opens at that message and marks it. */
export function ConversationScreen({
  route,
}: ScreenProps<{ channelId: string; messageId?: string }>): ReactElement {
  const { params } = route;
  const { channelId, messageId } = params;
  // Navigating to the open route again replaces `params`, which scrolls back to the message.
  const routeTarget = useMemo(
    () => (params.messageId ? { messageId: params.messageId } : null),
    [params],
  );
  const { t } = useTranslation();
  const closedReason = useClosedReason(channelId);
  const headerProps = useConversationHeader(channelId, closedReason);
  useSuppressChannelPush(channelId);
  useClearUnreadMark(params);

  return (
    <Screen {...headerProps} background="surface" offlineMessage={t('messages.offlineBanner')}>
      <ConversationBody
        key={[channelId, messageId].join('/')}
        channelId={channelId}
        routeTarget={routeTarget}
        closedReason={closedReason}
      />
    </Screen>
  );
}
