import { REACTION_EMOJIS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useOwnReaction,
  type ReactableContent,
  type ToggleReaction,
} from '../../hooks/content/useReactions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { useStyles } from './styles';

interface ReactionPickerProps {
  content: ReactableContent;
  onToggle: ToggleReaction;
}

export function ReactionPicker({ content, onToggle }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { ownEmoji, canReact } = useOwnReaction(content);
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
            onPress={() => onToggle(content, emoji, ownEmoji)}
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
