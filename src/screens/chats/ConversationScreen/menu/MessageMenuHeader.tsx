import { REACTION_EMOJIS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ReactionPicker } from '../../../../components/reactions/ReactionPicker';
import type { ToggleReaction } from '../../../../hooks/content/useReactions';
import { createStyles } from '../../../../theme';
import { ReactionAuthors } from '../reactions/ReactionAuthors';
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
      {message.deletedAt === null && Object.keys(message.reactionCounts).length > 0 && (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          style={styles.authors}
          contentContainerStyle={styles.authorLines}
        >
          <ReactionAuthors message={message} />
        </ScrollView>
      )}
      {onToggleReaction && (
        <View style={styles.picker}>
          <ReactionPicker content={message} onToggle={onToggleReaction} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, sizes, spacing }) => {
  const backgroundColor = isDark ? colors.field : colors.surface;
  const pickerHeight = sizes.touchTarget + 2 * spacing.xs;
  return {
    header: { gap: spacing.sm, width: REACTION_EMOJIS.length * sizes.touchTarget + 2 * spacing.sm },
    authors: { maxHeight: 2 * sizes.touchTarget, borderRadius: radii.card, backgroundColor },
    authorLines: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    picker: { padding: spacing.xs, borderRadius: pickerHeight / 2, backgroundColor },
  };
});
