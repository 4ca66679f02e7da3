import { REACTION_EMOJIS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReactionPill } from '../../../../components/reactions/ReactionPill';
import { useOwnReaction } from '../../../../hooks/content/useReactions';
import { createStyles } from '../../../../theme';
import { formatCount } from '../../../../utils/formatNumber';
import { useConversation } from '../ConversationContext';
import type { DisplayMessage } from '../rows/ConversationRow';

interface ReactionPillsProps {
  message: DisplayMessage;
  onOpenMenu: () => void;
}

/** A press toggles the reaction. Where it cannot, it opens the menu, which shows the reason. */
export function ReactionPills({ message, onOpenMenu }: ReactionPillsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isReactionAllowed, toggleReaction } = useConversation();
  const { ownEmoji, canReact, isChanged } = useOwnReaction(message);

  return (
    <View style={styles.pills}>
      {REACTION_EMOJIS.map((emoji) => {
        const count = message.reactionCounts[emoji];
        if (count === undefined) return null;
        const isOwn = emoji === ownEmoji;
        return (
          <ReactionPill
            text={`${emoji} ${formatCount(count)}`}
            isOwn={isOwn}
            isAnimated={isOwn && isChanged}
            key={emoji}
            aria-label={t(isOwn ? 'messages.reactions.ownCount' : 'messages.reactions.count', {
              emoji,
              count,
            })}
            onPress={
              canReact && isReactionAllowed
                ? () => toggleReaction(message, emoji, ownEmoji)
                : onOpenMenu
            }
            onLongPress={onOpenMenu}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The pills overlap the bubble's edge, and their touch targets extend beyond them.
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    maxWidth: '100%',
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
}));
