import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBrand } from '../../hooks/useBrand';
import { useIsPictureCompact } from '../../hooks/useIsCompactHeight';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { BrandLogo } from '../brand/BrandLogo';
import { AppText } from '../common/AppText';

/** A longer name would take more than two lines in the display size. */
const MAX_DISPLAY_NAME_LENGTH = 28;

/** The organization's logo and name, for a background in the header's colour. */
export function AppLogo(): ReactElement {
  const { t } = useTranslation();
  const brand = useBrand();
  const styles = useStyles();
  const isCompact = useIsPictureCompact();
  return (
    <View style={styles.logo}>
      <View aria-hidden style={styles.mark}>
        <BrandLogo brand={brand} size={isCompact ? 'lg' : 'xl'} />
      </View>
      <AppText
        variant={isCompact || brand.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
        color="onHeader"
        isCentered
      >
        {brand.name}
      </AppText>
      <AppText color="onHeaderSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isCentered>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  logo: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  mark: { marginBottom: spacing.md },
}));
