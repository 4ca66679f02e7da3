import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  if (isOnline || !isVisible) return null;
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size="sm" tint="amber" />
      <AppText variant="small" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.message}>
        {message ?? t('common.offlineBanner')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing, tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: tints.amber.background,
  },
  message: { flexShrink: 1, color: tints.amber.foreground },
}));
