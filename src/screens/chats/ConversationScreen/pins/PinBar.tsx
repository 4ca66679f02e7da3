import type { Pin } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../../components/common/AppPressable';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../../theme';
import { useConversation } from '../ConversationContext';
import { useQuote } from '../useQuote';

interface PinBarProps {
  channelId: string;
  /** Not empty. */
  pins: readonly Pin[];
}

/** Shows one pin. A press jumps to its message and advances to the next pin. */
export function PinBar({ channelId, pins }: PinBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showMessage } = useConversation();
  const [pressCount, setPressCount] = useState(0);
  const index = pressCount % pins.length;
  const messageId = pins[index]?.messageId ?? '';
  const { text } = useQuote(channelId, messageId);
  return (
    <AppPressable
      feedback="highlight"
      accessibilityHint={t('messages.pins.hint')}
      onPress={() => {
        showMessage(messageId);
        setPressCount(pressCount + 1);
      }}
      style={styles.bar}
    >
      <Icon name="pin" size="md" color="primaryText" label={t('messages.pins.label')} />
      <AppText
        variant="small"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
      {pins.length > 1 && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('messages.pins.position', { position: index + 1, count: pins.length })}
        </AppText>
      )}
    </AppPressable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
