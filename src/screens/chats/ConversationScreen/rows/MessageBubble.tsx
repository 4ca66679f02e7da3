import { collections, extractShareTargets, getChannelGroupId } from '@clubroom/domain';
import type { ReactElement, Ref } from 'react';
import { Text, View, type ViewProps } from 'react-native';
import { Icon } from '../../../../components/common/Icon';
import { AttachmentList } from '../../../../components/media/AttachmentList';
import { MemberName } from '../../../../components/members/MemberName';
import { PollView } from '../../../../components/polls/PollView/PollView';
import { useMemberSummary } from '../../../../hooks/members/useMemberSummary';
import { useServices } from '../../../../hooks/useServices';
import { i18n } from '../../../../i18n';
import { formatTime } from '../../../../utils/formatDate';
import { getContentSummary } from '../../../../utils/getContentSummary';
import type { DisplayMessage, MessageRowData } from './ConversationRow';
import { LinkCard } from './LinkCard';
import { MessageQuote } from './MessageQuote';
import { MessageText } from './MessageText';
import { useStyles } from './styles';

// Translated once, because every row needs them.
const OWN_NAME = i18n.t('messages.you');
const STATUS_LABELS = i18n.t('messages.status', { returnObjects: true });
const MENU_ACTIONS = [{ name: 'longpress', label: i18n.t('messages.row.options') }];
const MENU_AND_REPLY_ACTIONS = [
  ...MENU_ACTIONS,
  { name: 'reply', label: i18n.t('messages.menu.reply') },
];

export function getTimeLabel({ createdAt, editedAt, deletedAt }: DisplayMessage): string {
  const time = formatTime(createdAt);
  return editedAt === null || deletedAt !== null
    ? time
    : i18n.t('messages.row.editedTime', { time });
}

/** A queued forward shows the original's files until it has its own. */
function getAttachmentOwnerPath({ id, channelId, outboxEntry }: DisplayMessage): string {
  const operation = outboxEntry?.operation;
  const source = operation?.type === 'createContent' ? operation.payload.forwardSource : undefined;
  return source?.copiedAt === null
    ? collections.messages.getDocumentPath(source.channelId, source.messageId)
    : collections.messages.getDocumentPath(channelId, id);
}

interface MessageBubbleProps extends Pick<MessageRowData, 'message' | 'status' | 'isFirstInRun'> {
  ref: Ref<View>;
  hasSenderName: boolean;
  onOpenMenu: () => void;
  /** Omitted where the member cannot reply. */
  onReply?: () => void;
}

export function MessageBubble({
  ref,
  message,
  status,
  isFirstInRun,
  hasSenderName,
  onOpenMenu,
  onReply,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { id, channelId, senderId, replyToId, attachments } = message;
  const { targets, remainingText } = extractShareTargets(
    message.text,
    useServices().config.linkBaseUrl,
  );
  const { displayName } = useMemberSummary(senderId);
  const isOwn = status !== null;
  const isDeleted = message.deletedAt !== null;
  const poll = isDeleted ? undefined : message.poll;
  const isForwarded = message.isForwarded === true && !isDeleted;
  const startsWithMedia =
    !hasSenderName &&
    !isForwarded &&
    replyToId === null &&
    (attachments.length === 0
      ? targets.length > 0
      : attachments.some(({ kind }) => kind !== 'file'));
  const timeLabel = getTimeLabel(message);
  // Screen readers reach the text, links and attachments singly. The time stands for the message.
  const metadataProps: ViewProps = {
    accessible: true,
    role: 'group',
    'aria-label': isOwn
      ? `${OWN_NAME}, ${timeLabel}, ${STATUS_LABELS[status]}`
      : `${displayName}, ${timeLabel}`,
    accessibilityActions: onReply ? MENU_AND_REPLY_ACTIONS : MENU_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'reply' ? onReply?.() : onOpenMenu(),
  };

  return (
    <View
      ref={ref}
      style={[
        isOwn ? styles.outgoingBubble : styles.incomingBubble,
        !isFirstInRun && (isOwn ? styles.continuedOutgoingBubble : styles.continuedIncomingBubble),
        startsWithMedia && styles.mediaBubble,
        poll && styles.pollBubble,
        isDeleted && styles.deletedBubble,
      ]}
    >
      {hasSenderName && <MemberName memberId={senderId} variant="small" color="primaryText" />}
      {isForwarded && (
        <View style={styles.forwardedLabel}>
          <Icon
            name="arrow-redo"
            size="xs"
            color={isOwn ? 'onPrimarySecondary' : 'textSecondary'}
          />
          <Text style={isOwn ? styles.timeOnPrimary : styles.time}>
            {i18n.t('messages.row.forwarded')}
          </Text>
        </View>
      )}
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
          documentPath={getAttachmentOwnerPath(message)}
          attachments={attachments}
          variant={isOwn ? 'ownBubble' : 'bubble'}
          onLongPress={onOpenMenu}
        />
      )}
      {targets.map((target) => (
        <LinkCard key={target.id} target={target} isOnPrimary={isOwn} onLongPress={onOpenMenu} />
      ))}
      <MessageText
        text={isDeleted ? getContentSummary(message) : remainingText}
        isDeleted={isDeleted}
        timeLabel={timeLabel}
        status={isDeleted ? null : status}
        metadataProps={metadataProps}
        onOpenMenu={onOpenMenu}
      >
        {poll && (
          <PollView
            key={id}
            poll={poll}
            content={message}
            documentPath={collections.messages.getDocumentPath(channelId, id)}
            groupId={getChannelGroupId(channelId)}
            onLongPress={onOpenMenu}
            style={isOwn && styles.pollOnPrimary}
          />
        )}
      </MessageText>
    </View>
  );
}
