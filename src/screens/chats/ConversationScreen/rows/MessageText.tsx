import type { ReactElement, ReactNode } from 'react';
import { Text, View, type ViewProps } from 'react-native';
import { Icon } from '../../../../components/common/Icon';
import { LinkedText } from '../../../../components/common/LinkedText';
import { useTheme } from '../../../../theme';
import type { IconName } from '../../../../types/icon';
import type { DeliveryStatus } from './ConversationRow';
import { useStyles } from './styles';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  pending: 'time-outline',
  sent: 'checkmark',
  seen: 'checkmark-done',
  failed: 'alert-circle',
};

/** As wide as a digit, and never a line break. */
const FIGURE_SPACE = '\u2007';
const STATUS_ICON_SPACE_COUNT = 2;
const EMOJI_ONLY_PATTERN =
  /^(?:\p{Extended_Pictographic}[\u{FE0F}\p{Emoji_Modifier}]?\u200D?){1,4}$/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

interface MessageTextProps {
  text: string;
  isDeleted: boolean;
  timeLabel: string;
  /** Null for a message on the surface colour, which shows no status. */
  status: DeliveryStatus | null;
  metadataProps?: ViewProps;
  onOpenMenu?: () => void;
  /** Between the text and its time. */
  children?: ReactNode;
}

/**
 * Shows the text with its time and status. They share the last line where it has room: spaces
 * after the text reserve their width, so the row needs no measuring pass.
 */
export function MessageText({
  text,
  isDeleted,
  timeLabel,
  status,
  metadataProps,
  onOpenMenu,
  children,
}: MessageTextProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isEmojiOnly = EMOJI_ONLY_PATTERN.test(text);
  const isInline = text !== '' && !children && !isLargeText && !RIGHT_TO_LEFT_PATTERN.test(text);
  const spaceCount = timeLabel.length + (status ? STATUS_ICON_SPACE_COUNT : 0);
  const surfaceTextColor = isDeleted ? 'textSecondary' : 'text';

  return (
    <>
      {text !== '' && (
        <LinkedText
          text={text}
          shouldLinkEmails
          shouldLinkMentions
          onLinkLongPress={onOpenMenu}
          variant={isEmojiOnly ? 'display' : 'body'}
          color={status ? 'onPrimary' : surfaceTextColor}
          accessibilityActions={metadataProps?.accessibilityActions}
          onAccessibilityAction={metadataProps?.onAccessibilityAction}
        >
          {isInline && <Text style={styles.time}>{` ${FIGURE_SPACE.repeat(spaceCount)}`}</Text>}
        </LinkedText>
      )}
      {children}
      <View {...metadataProps} style={isInline ? styles.inlineMetadata : styles.blockMetadata}>
        <Text style={status ? styles.timeOnPrimary : styles.time}>{timeLabel}</Text>
        {status && <Icon name={STATUS_ICONS[status]} size="sm" color="onPrimarySecondary" />}
      </View>
    </>
  );
}
