import { getChannelKind, type ClosedReason, type Message } from '@clubroom/domain';
import { pick } from 'es-toolkit/object/pick';
import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { InboxReadMarker } from '../../../components/inbox/InboxReadMarker';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useToggleReaction } from '../../../hooks/content/useReactions';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigationRef } from '../../../hooks/useAppNavigation';
import { ChannelRepair } from './ChannelRepair';
import { ClosedNotice } from './composer/ClosedNotice';
import { MessageComposer, type ComposerHandle } from './composer/MessageComposer';
import { ConversationContext, LoadedMessagesContext } from './ConversationContext';
import { Deferred } from './Deferred';
import { ConversationSkeleton } from './list/ConversationSkeleton';
import { EmptyConversation } from './list/EmptyConversation';
import { MessageList } from './list/MessageList';
import { useConversationRows } from './list/useConversationRows';
import type { ScrollTarget } from './list/useMessageWindow';
import { useMessageMenu } from './menu/useMessageMenu';
import { useMessageViewer } from './menu/useMessageViewer';
import { PinBar } from './pins/PinBar';
import { usePins } from './pins/usePins';
import { Presence } from './presence/Presence';
import { SelectionBar } from './selection/SelectionBar';
import { useMessageSelection } from './selection/useMessageSelection';
import { useStyles } from './styles';
import { useReplySwipe } from './useReplySwipe';
import { VoicePlaybackGuard } from './VoicePlaybackGuard';

interface ConversationBodyProps {
  channelId: string;
  routeTarget: ScrollTarget | null;
  closedReason: ClosedReason | null;
}

function useForwardMessages(): (messages: readonly Message[]) => void {
  const navigationRef = useAppNavigationRef();
  return useCallback(
    (messages) =>
      navigationRef.current.navigate('Forward', {
        messages: messages.map((message) =>
          pick(message, ['id', 'channelId', 'text', 'attachments']),
        ),
      }),
    [navigationRef],
  );
}

/** Holds the messages below the header, so that neither renders again for the other's changes. */
export const ConversationBody = memo(function ConversationBody({
  channelId,
  routeTarget,
  closedReason,
}: ConversationBodyProps): ReactElement {
  const styles = useStyles();
  const memberId = useMemberId();
  const blockedMemberIds = useBlockedMemberIds();
  const composerRef = useRef<ComposerHandle>(null);
  const isDirect = getChannelKind(channelId) === 'direct';
  const { viewer, restriction } = useMessageViewer(channelId, closedReason);
  const isClosed = !viewer.canWrite;

  const { messageWindow, listProps, presenceProps, messages, handleSent } = useConversationRows(
    channelId,
    routeTarget,
    closedReason,
  );
  const { list, showMessage } = messageWindow;
  const toggleReaction = useToggleReaction();
  const pins = usePins(channelId);
  const onForward = useForwardMessages();
  const { gesture, setTouchedRow } = useReplySwipe();
  const { selectedMessages, selectedIds, toggleSelection, clearSelection } = useMessageSelection(
    messages,
    closedReason !== 'notParticipant',
  );
  const isSelecting = selectedIds.length > 0;
  const openMenu = useMessageMenu({
    channelId,
    messages,
    viewer,
    pins,
    composerRef,
    toggleReaction,
    toggleSelection,
    onForward,
  });
  const conversation = useMemo(() => {
    const collapsedMemberIds = isDirect ? new Set<string>() : blockedMemberIds;
    return {
      memberId,
      isDirect,
      isClosed,
      isReactionAllowed: viewer.canReact,
      collapsedMemberIds,
      showMessage,
      openMenu,
      startReply: (messageId: string) => void composerRef.current?.startReply(messageId),
      setTouchedRow,
      selectedIds,
      toggleSelection,
      toggleReaction,
    };
  }, [
    memberId,
    isDirect,
    isClosed,
    viewer.canReact,
    blockedMemberIds,
    showMessage,
    openMenu,
    setTouchedRow,
    selectedIds,
    toggleSelection,
    toggleReaction,
  ]);

  return (
    <ConversationContext value={conversation}>
      <LoadedMessagesContext value={messages}>
        {pins.length > 0 && <PinBar key={pins[0]?.messageId} channelId={channelId} pins={pins} />}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            collapsable={false}
            // The row under the touch, if any, reports itself after this.
            onStartShouldSetResponderCapture={() => {
              setTouchedRow(null);
              return false;
            }}
            style={styles.messages}
          >
            <AsyncContent
              result={{
                ...list,
                value: listProps.rows,
                isLoading: messageWindow.isLoading,
                isStale: list.isStale && list.value !== undefined,
              }}
              // A cache hit resolves before the skeleton's delay.
              skeleton={
                <Deferred>
                  <ConversationSkeleton />
                </Deferred>
              }
              empty={<EmptyConversation channelId={channelId} isClosed={isClosed} />}
            >
              {() => (
                <MessageList
                  key={messageWindow.anchorId}
                  messageWindow={messageWindow}
                  {...listProps}
                />
              )}
            </AsyncContent>
          </View>
        </GestureDetector>
        {isSelecting && (
          <SelectionBar
            messages={selectedMessages}
            viewer={viewer}
            onForward={onForward}
            onClose={clearSelection}
          />
        )}
        {/* The composer stays mounted, so that an edit or a recording outlasts a selection. */}
        {isClosed ? (
          !isSelecting && (
            <ClosedNotice channelId={channelId} reason={closedReason} restriction={restriction} />
          )
        ) : (
          <MessageComposer
            ref={composerRef}
            channelId={channelId}
            isSelecting={isSelecting}
            onSent={handleSent}
          />
        )}
        {isDirect && !isClosed && (
          <Deferred>
            <Presence {...presenceProps} />
          </Deferred>
        )}
        {!isDirect && (
          <Deferred>
            <InboxReadMarker type="channel" id={channelId} />
          </Deferred>
        )}
        <VoicePlaybackGuard channelId={channelId} />
        <ChannelRepair channelId={channelId} messages={list.isStale ? null : list.items} />
      </LoadedMessagesContext>
    </ConversationContext>
  );
});
