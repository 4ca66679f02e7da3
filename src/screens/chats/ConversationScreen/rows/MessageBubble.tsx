import { collections } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { AttachmentList } from '../../../../components/media/AttachmentList';
import { MemberName } from '../../../../components/members/MemberName';
import { useMemberSummary } from '../../../../hooks/members/useMemberSummary';
import { i18n } from '../../../../i18n';
import { formatTime } from '../../../../utils/formatDate';
import { getMessageSummary } from '../getMessageSummary';
import type { MessageRowData } from './ConversationRow';
import { MessageQuote } from './MessageQuote';
import { MessageText } from './MessageText';
import { useStyles } from './styles';

// Translated once, because every row needs them.
const OWN_NAME = i18n.t('messages.you');
const STATUS_LABELS = i18n.t('messages.status', { returnObjects: true });
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: i18n.t('messages.row.options') }];

interface MessageBubbleProps extends Pick<MessageRowData, 'message' | 'status' | 'isFirstInRun'> {
  hasSenderName: boolean;
  onOpenMenu: () => void;
}

export function MessageBubble({
  message,
  status,
  isFirstInRun,
  hasSenderName,
  onOpenMenu,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { id, channelId, senderId, replyToId, attachments } = message;
  const { displayName } = useMemberSummary(senderId);
  const isOwn = status !== null;
  const isDeleted = message.deletedAt !== null;
  const startsWithMedia =
    !hasSenderName && replyToId === null && attachments.some(({ kind }) => kind !== 'file');
  const time = formatTime(message.createdAt);
  const timeLabel =
    message.editedAt === null || isDeleted ? time : i18n.t('messages.row.editedTime', { time });
  // Screen readers reach the text, links and attachments singly. The time stands for the message.
  const metadataProps: ViewProps = {
    accessible: true,
    role: 'group',
    'aria-label': isOwn
      ? `${OWN_NAME}, ${timeLabel}, ${STATUS_LABELS[status]}`
      : `${displayName}, ${timeLabel}`,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: onOpenMenu,
  };

  return (
    <View
      style={[
        isOwn ? styles.outgoingBubble : styles.incomingBubble,
        !isFirstInRun && (isOwn ? styles.continuedOutgoingBubble : styles.continuedIncomingBubble),
        startsWithMedia && styles.mediaBubble,
        isDeleted && styles.deletedBubble,
      ]}
    >
      {hasSenderName && <MemberName memberId={senderId} variant="small" color="primaryText" />}
      {replyToId !== null && !isDeleted && (
        <MessageQuote
          channelId={channelId}
          messageId={replyToId}
          isOnPrimary={isOwn}
          onLongPress={onOpenMenu}
        />
      )}
      {attachments.length > 0 && (
        <AttachmentList
          key={id}
          documentPath={collections.messages.getDocumentPath(channelId, id)}
          attachments={attachments}
          variant={isOwn ? 'ownBubble' : 'bubble'}
          onLongPress={onOpenMenu}
        />
      )}
      <MessageText
        text={isDeleted ? getMessageSummary(message) : message.text}
        isDeleted={isDeleted}
        timeLabel={timeLabel}
        status={isDeleted ? null : status}
        metadataProps={metadataProps}
        onOpenMenu={onOpenMenu}
      />
    </View>
  );
}
