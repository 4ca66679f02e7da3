import { getOtherMemberId } from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useChannelRowTitle } from '../../../hooks/chats/useChannelTitle';
import { useChatMenuActions, type ChatAction } from '../../../hooks/chats/useChatMenuActions';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsRouteSelected } from '../../../hooks/useIsRouteSelected';
import { useTheme } from '../../../theme';
import type { Chat } from '../../../types/Chat';
import { showToast } from '../../../utils/toast';
import { ListRow } from '../../common/ListRow';
import { MemberName } from '../../members/MemberName';
import { ChannelAvatar } from '../ChannelAvatar';
import { ChatPreview } from './ChatPreview';
import { ChatStatus } from './ChatStatus';
import { SwipeableRow } from './SwipeableRow';
import type { ConversationPreload } from './useConversationPreload';
import { useRowActions } from './useRowActions';

/** React Native reports a press-in at once. react-native-web waits 50 ms without this prop. */
const IMMEDIATE_PRESS_IN = { delayPressIn: 0 };

interface ChatRowProps {
  chat: Chat;
  groupName: string | undefined;
  nowMs: number;
  preload: ConversationPreload;
  isSwiped: boolean;
  setSwipedChannelId: Dispatch<SetStateAction<string | null>>;
}

export const ChatRow = memo(function ChatRow({
  chat,
  groupName,
  nowMs,
  preload,
  isSwiped,
  setSwipedChannelId,
}: ChatRowProps): ReactElement {
  const { channelId } = chat;
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useAppNavigation();
  const { showActionSheet } = useDialogs();
  const isOnline = useIsOnline();
  const isSelected = useIsRouteSelected('Conversation', { channelId });
  const otherMemberId = getOtherMemberId(channelId, useMemberId());
  const title = useChannelRowTitle(channelId, groupName);
  const swipeActions = useChatMenuActions(channelId);
  const actions = [...useRowActions(chat), ...swipeActions];
  const status = <ChatStatus chat={chat} nowMs={nowMs} />;

  function runAction(action: ChatAction | undefined): void {
    setSwipedChannelId(null);
    if (isOnline || !action?.requiresConnection) action?.onPress();
    else showToast(t('common.requiresConnection'));
  }

  // A swipe with a mouse also fires the row's press handlers, hence the checks of `isSwiped`.
  return (
    <SwipeableRow
      actions={swipeActions}
      isSwiped={isSwiped}
      isDimmed={!isOnline}
      onSwipeStart={() => {
        setSwipedChannelId(channelId);
        preload.endPreload();
      }}
      onClose={() => setSwipedChannelId((id) => (id === channelId ? null : id))}
      onAction={runAction}
    >
      <ListRow
        leading={<ChannelAvatar channelId={channelId} title={title} />}
        title={otherMemberId === null ? title : <MemberName memberId={otherMemberId} />}
        subtitle={
          <>
            <ChatPreview chat={chat} />
            {isLargeText && status}
          </>
        }
        trailing={!isLargeText && status}
        isSelected={isSelected}
        {...IMMEDIATE_PRESS_IN}
        onPressIn={() => {
          if (!isSwiped && !isSelected) preload.startPreload(channelId);
        }}
        onPressOut={preload.endPreload}
        onPress={() => {
          if (!isSwiped) navigation.navigate('Conversation', { channelId });
        }}
        onLongPress={() => {
          preload.endPreload();
          if (!isSwiped) showActionSheet({ title, actions });
        }}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(actions.find(({ label }) => label === nativeEvent.actionName))
        }
      />
    </SwipeableRow>
  );
}, isEqual);
