import { memo, useState, type ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { useConversation } from '../ConversationContext';
import { ReactionPills } from '../reactions/ReactionPills';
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
  const { isGroup, collapsedMemberIds, openMenu } = useConversation();
  // The list recycles this component for other messages, so the state names its message.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const isDeleted = message.deletedAt !== null;
  const hasSender = isGroup && status === null;

  if (collapsedMemberIds.has(message.senderId) && expandedId !== message.id) {
    return <CollapsedMessage onExpand={() => setExpandedId(message.id)} />;
  }

  const openMessageMenu = (): void => openMenu(message, status);
  return (
    <Pressable
      role="article"
      accessible={false}
      testID={isMarked ? 'marked-message' : undefined}
      delayLongPress={LONG_PRESS_DELAY_MS}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={Keyboard.dismiss}
      onLongPress={openMessageMenu}
      style={({ pressed }) => [
        status === null ? styles.incomingRow : styles.outgoingRow,
        hasSender && styles.rowWithSender,
        isFirstInRun && styles.firstRow,
        pressed && styles.pressedRow,
        isMarked && styles.markedRow,
      ]}
    >
      <MessageBubble
        message={message}
        status={status}
        isFirstInRun={isFirstInRun}
        hasSenderName={hasSender && isFirstInRun}
        onOpenMenu={openMessageMenu}
      />
      {hasSender && isFirstInRun && <SenderAvatar memberId={message.senderId} />}
      {!isDeleted && Object.keys(message.reactionCounts).length > 0 && (
        <ReactionPills message={message} onOpenMenu={openMessageMenu} />
      )}
      {message.outboxEntry?.status === 'pending' && <UploadFooter entry={message.outboxEntry} />}
      {message.outboxEntry?.status === 'failed' && (
        <FailedFooter entry={message.outboxEntry} onOpenMenu={openMessageMenu} />
      )}
    </Pressable>
  );
});
