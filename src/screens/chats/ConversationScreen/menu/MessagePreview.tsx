import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getContentSummary } from '../../../../utils/getContentSummary';
import type { MessageRowData } from '../rows/ConversationRow';
import { getTimeLabel } from '../rows/MessageBubble';
import { MessageText } from '../rows/MessageText';
import { useStyles } from '../rows/styles';

/** A measured width is rounded, and a fraction less would wrap the text differently. */
const ROUNDING_ALLOWANCE = 1;

interface MessagePreviewProps extends Pick<MessageRowData, 'message' | 'status'> {
  bubbleWidth: number;
}

/** The bubble that the menu draws over the original: its text, or the name of its attachment. */
export function MessagePreview({
  message,
  status,
  bubbleWidth,
}: MessagePreviewProps): ReactElement {
  const styles = useStyles();
  const isDeleted = message.deletedAt !== null;
  return (
    <View
      style={[
        status === null ? styles.incomingBubble : styles.outgoingBubble,
        { width: bubbleWidth + ROUNDING_ALLOWANCE, maxWidth: '100%' },
      ]}
    >
      <MessageText
        text={message.text || getContentSummary(message)}
        isDeleted={isDeleted}
        timeLabel={getTimeLabel(message)}
        status={status}
      />
    </View>
  );
}
