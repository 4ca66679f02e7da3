import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { createStyles } from '../../../../theme';
import { formatDateTime } from '../../../../utils/formatDate';
import type { ToggleReaction } from '../ConversationContext';
import { getMessageSummary } from '../getMessageSummary';
import { ReactionAuthors } from '../reactions/ReactionAuthors';
import { ReactionPicker } from '../reactions/ReactionPicker';
import type { DisplayMessage } from '../rows/ConversationRow';

interface MessageMenuHeaderProps {
  message: DisplayMessage;
  /** Omitted where the member cannot react. */
  onToggleReaction?: ToggleReaction;
}

export function MessageMenuHeader({
  message,
  onToggleReaction,
}: MessageMenuHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View>
        <AppText weight="semibold" numberOfLines={1}>
          {getMessageSummary(message)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {formatDateTime(message.createdAt)}
        </AppText>
      </View>
      {onToggleReaction && <ReactionPicker message={message} onToggle={onToggleReaction} />}
      {message.deletedAt === null && Object.keys(message.reactionCounts).length > 0 && (
        <ReactionAuthors message={message} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
