import { isMessageSent } from '@clubroom/domain';
import { memo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { isAwaitingUpload } from '../../../../api/operations/operations';
import { Icon } from '../../../../components/common/Icon';
import { useConversation } from '../ConversationContext';
import { ReactionPills } from '../reactions/ReactionPills';
import { SelectionTarget } from '../selection/SelectionTarget';
import { CollapsedMessage } from './CollapsedMessage';
import type { MessageRowData } from './ConversationRow';
import { FailedFooter } from './FailedFooter';
import { MessageBubble } from './MessageBubble';
import { SenderAvatar } from './SenderAvatar';
import { useStyles } from './styles';
import { UploadFooter } from './UploadFooter';

const LONG_PRESS_DELAY_MS = 300;
/** A touch that starts a scroll must not flash the row. */
const PRESS_DELAY_MS = 100;

interface MessageRowProps extends Pick<MessageRowData, 'message' | 'status' | 'isFirstInRun'> {
  isMarked: boolean;
}

/** The whole row takes the long press, so a one-word message is as easy to hit as a long one. */
export const MessageRow = memo(function MessageRow({
  message,
  status,
  isFirstInRun,
  isMarked,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const conversation = useConversation();
  const { isDirect, isClosed, collapsedMemberIds, selectedIds } = conversation;
  const rowRef = useRef<View>(null);
  const bubbleRef = useRef<View>(null);
  const hasSwipedRef = useRef(false);
  const [isSwiping, setIsSwiping] = useState(false);
  // The list recycles this component for other messages, so the state names its message.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const isDeleted = message.deletedAt !== null;
  const hasSender = !isDirect && status === null;

  if (collapsedMemberIds.has(message.senderId) && expandedId !== message.id) {
    return <CollapsedMessage onExpand={() => setExpandedId(message.id)} />;
  }

  const isSelecting = selectedIds.length > 0;
  const isSelected = selectedIds.includes(message.id);
  const isSelectable = !isDeleted && isMessageSent(status);
  const openMenu = (): void => conversation.openMenu(message, status, bubbleRef.current);
  const onReply =
    isSelectable && !isClosed && !isSelecting
      ? () => conversation.startReply(message.id)
      : undefined;

  function onSwipingChange(isNowSwiping: boolean): void {
    if (isNowSwiping) hasSwipedRef.current = true;
    setIsSwiping(isNowSwiping);
  }

  function reportTouch(): false {
    hasSwipedRef.current = false;
    const view = rowRef.current;
    if (view && onReply) conversation.setTouchedRow({ view, onReply, onSwipingChange });
    return false;
  }

  return (
    <Pressable
      ref={rowRef}
      role="article"
      accessible={false}
      testID={isMarked ? 'marked-message' : undefined}
      delayLongPress={LONG_PRESS_DELAY_MS}
      unstable_pressDelay={PRESS_DELAY_MS}
      onStartShouldSetResponderCapture={reportTouch}
      // A swipe with a mouse also ends in a press, which would take the focus from the composer.
      onPress={() => {
        if (!hasSwipedRef.current) Keyboard.dismiss();
      }}
      onLongPress={isSelecting ? undefined : openMenu}
      style={({ pressed }) => [
        status === null ? styles.incomingRow : styles.outgoingRow,
        hasSender && styles.indentedRow,
        isSelecting && (status === null ? styles.indentedRow : styles.selectableOutgoingRow),
        isFirstInRun && styles.firstRow,
        pressed && !isSwiping && styles.pressedRow,
        isMarked && styles.markedRow,
        isSelected && styles.selectedRow,
      ]}
    >
      <MessageBubble
        ref={bubbleRef}
        message={message}
        status={status}
        isFirstInRun={isFirstInRun}
        hasSenderName={hasSender && isFirstInRun}
        onOpenMenu={openMenu}
        onReply={onReply}
      />
      {hasSender && isFirstInRun && !isSelecting && <SenderAvatar memberId={message.senderId} />}
      {!isDeleted && Object.keys(message.reactionCounts).length > 0 && (
        <ReactionPills message={message} onOpenMenu={openMenu} />
      )}
      {message.outboxEntry?.status === 'pending' &&
        isAwaitingUpload(message.outboxEntry.operation) && (
          <UploadFooter entry={message.outboxEntry} />
        )}
      {message.outboxEntry?.status === 'failed' && (
        <FailedFooter entry={message.outboxEntry} onOpenMenu={openMenu} />
      )}
      {isSwiping && (
        <View style={styles.replyHint}>
          <Icon name="arrow-undo" size="md" color="primaryText" />
        </View>
      )}
      {isSelecting && isSelectable && <SelectionTarget message={message} isSelected={isSelected} />}
    </Pressable>
  );
});
