import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** The app's mark, its name and the organization, for the indigo background. */
export function AppLogo(): ReactElement {
  const { t } = useTranslation();
  const { organizationName } = useServices().config;
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <View style={styles.mark}>
        <Icon name="chatbubbles" size="xxl" color="header" />
        <View style={styles.dot} />
      </View>
      <AppText variant="display" color="onHeader" isCentered>
        {t('common.appName')}
      </AppText>
      <AppText color="onHeaderSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isCentered>
        {t('auth.tagline', { organizationName })}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  logo: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  mark: {
    marginBottom: spacing.md,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.sheet + radii.xs,
    backgroundColor: colors.onHeader,
  },
  dot: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: spacing.md + spacing.xxs,
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
