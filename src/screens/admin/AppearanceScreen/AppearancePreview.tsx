import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandLogo } from '../../../components/brand/BrandLogo';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import type { DisplayedBrand } from '../../../hooks/useBrand';
import { ThemeProvider } from '../../../theme';
import { useStyles } from './styles';

const SCHEMES = ['light', 'dark'] as const;
const INACTIVE_TAB_ICONS = ['people-outline', 'chatbubbles-outline', 'calendar-outline'] as const;
/** A miniature is a picture, so its text does not scale. */
const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: 1 } as const;

function MiniatureScreen({ brand }: { brand: DisplayedBrand }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.miniature}>
      <View style={styles.miniatureHeader}>
        <BrandLogo brand={brand} size="xs" />
        <AppText
          {...TEXT_PROPS}
          weight="bold"
          color="onHeader"
          numberOfLines={2}
          style={styles.fill}
        >
          {brand.name}
        </AppText>
      </View>
      <View style={styles.miniatureBody}>
        <View style={styles.bubble}>
          <AppText {...TEXT_PROPS}>{t('admin.appearance.sampleQuestion')}</AppText>
        </View>
        <View style={[styles.bubble, styles.ownBubble]}>
          <AppText {...TEXT_PROPS} color="onPrimary">
            {t('admin.appearance.sampleAnswer')}
          </AppText>
        </View>
      </View>
      <View style={styles.miniatureTabs}>
        <Icon name="newspaper" size="sm" color="activeTab" />
        {INACTIVE_TAB_ICONS.map((name) => (
          <Icon key={name} name={name} size="sm" color="textSecondary" />
        ))}
      </View>
    </View>
  );
}

/** Shows the unsaved `brand` in both colour schemes. */
export function AppearancePreview({ brand }: { brand: DisplayedBrand }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.previews}>
      {SCHEMES.map((scheme) => (
        <View
          key={scheme}
          accessible
          role="img"
          aria-label={t(`admin.appearance.previews.${scheme}`)}
          style={styles.fill}
        >
          <ThemeProvider brandColor={brand.color} scheme={scheme}>
            <MiniatureScreen brand={brand} />
          </ThemeProvider>
        </View>
      ))}
    </View>
  );
}
