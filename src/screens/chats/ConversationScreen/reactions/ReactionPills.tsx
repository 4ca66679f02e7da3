import { REACTION_EMOJIS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../../components/common/AppPressable';
import { AppText } from '../../../../components/common/AppText';
import { Entrance } from '../../../../components/common/Entrance';
import { MAX_BAR_FONT_SCALE } from '../../../../theme';
import { formatCount } from '../../../../utils/formatNumber';
import { useConversation } from '../ConversationContext';
import type { DisplayMessage } from '../rows/ConversationRow';
import { useStyles } from './styles';
import { useOwnReaction } from './useOwnReaction';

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
        const pill = (
          <View style={[styles.pill, isOwn && styles.selected]}>
            <AppText
              variant="caption"
              weight="semibold"
              color={isOwn ? 'primaryText' : 'text'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {`${emoji} ${formatCount(count)}`}
            </AppText>
          </View>
        );
        return (
          <AppPressable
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
            style={styles.pillTarget}
          >
            {isOwn && isChanged ? <Entrance effect="pop">{pill}</Entrance> : pill}
          </AppPressable>
        );
      })}
    </View>
  );
}
