import { extractShareTargets } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../../hooks/useServices';
import { getMessageSummary } from '../../../../utils/getContentSummary';
import type { MessageRowData } from '../rows/ConversationRow';
import { getTimeLabel } from '../rows/MessageBubble';
import { MessageText } from '../rows/MessageText';
import { useStyles } from '../rows/styles';

/** A measured width is rounded, and a fraction less would wrap the text differently. */
const ROUNDING_ALLOWANCE = 1;

interface MessagePreviewProps extends Pick<MessageRowData, 'message' | 'status'> {
  bubbleWidth: number;
}

/** The bubble that the menu draws over the original: its text, or the name of its attachment or link. */
export function MessagePreview({
  message,
  status,
  bubbleWidth,
}: MessagePreviewProps): ReactElement {
  const styles = useStyles();
  const { linkBaseUrl } = useServices().config;
  const { remainingText } = extractShareTargets(message.text, linkBaseUrl);
  const isDeleted = message.deletedAt !== null;
  return (
    <View
      style={[
        status === null ? styles.incomingBubble : styles.outgoingBubble,
        { width: bubbleWidth + ROUNDING_ALLOWANCE, maxWidth: '100%' },
      ]}
    >
      <MessageText
        text={remainingText || getMessageSummary(message, linkBaseUrl)}
        isDeleted={isDeleted}
        timeLabel={getTimeLabel(message)}
        status={status}
      />
    </View>
  );
}
