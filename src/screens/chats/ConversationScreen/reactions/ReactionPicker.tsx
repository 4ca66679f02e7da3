import { REACTION_EMOJIS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../../components/common/AppPressable';
import { AppText } from '../../../../components/common/AppText';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { MAX_BAR_FONT_SCALE } from '../../../../theme';
import type { ToggleReaction } from '../ConversationContext';
import type { DisplayMessage } from '../rows/ConversationRow';
import { useStyles } from './styles';
import { useOwnReaction } from './useOwnReaction';

interface ReactionPickerProps {
  message: DisplayMessage;
  onToggle: ToggleReaction;
}

export function ReactionPicker({ message, onToggle }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { ownEmoji, canReact } = useOwnReaction(message);
  return (
    <>
      <View style={[styles.picker, !isOnline && styles.disabled]}>
        {REACTION_EMOJIS.map((emoji) => (
          <AppPressable
            key={emoji}
            aria-label={t(
              emoji === ownEmoji ? 'messages.reactions.remove' : 'messages.reactions.react',
              { emoji },
            )}
            disabled={!canReact}
            onPress={() => onToggle(message, emoji, ownEmoji)}
            style={[styles.option, emoji === ownEmoji && styles.selected]}
          >
            <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {emoji}
            </AppText>
          </AppPressable>
        ))}
      </View>
      {!isOnline && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('common.requiresConnection')}
        </AppText>
      )}
    </>
  );
}
