import { SECOND_MS } from '@clubroom/domain';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DisplayedBrand } from '../../hooks/useBrand';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, useTheme, type AvatarSize, type IconSize } from '../../theme';
import { Icon } from '../common/Icon';

const ICON_SIZES: Record<AvatarSize, IconSize> = {
  xs: 'sm',
  sm: 'md',
  md: 'lg',
  lg: 'xl',
  xl: 'xxl',
};
const RETRY_DELAY_MS = 30 * SECOND_MS;
const CORNER_RADIUS_RATIO = 0.25;

function LogoContent({ uri, size }: { uri: string | null; size: AvatarSize }): ReactElement {
  const styles = useStyles();
  const [hasFailed, setHasFailed] = useState(false);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!hasFailed || !isOnline) return;
    const timer = setTimeout(() => setHasFailed(false), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline]);

  if (uri === null || hasFailed) {
    return (
      <>
        <Icon name="chatbubbles" size={ICON_SIZES[size]} color="header" />
        <View style={styles.dot} />
      </>
    );
  }
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      cachePolicy="memory-disk"
      accessibilityLabel=""
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

interface BrandLogoProps {
  brand: DisplayedBrand;
  size: AvatarSize;
}

/** The organization's logo on a white tile, or without one the app's mark. */
export function BrandLogo({ brand: { name, logoUri }, size }: BrandLogoProps): ReactElement {
  const styles = useStyles();
  const width = useTheme().avatarSizes[size];
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.tile, { width, height: width, borderRadius: width * CORNER_RADIUS_RATIO }]}
    >
      <LogoContent key={logoUri} uri={logoUri} size={size} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.onHeader },
  image: { width: '80%', height: '80%', borderRadius: radii.xs },
  dot: {
    position: 'absolute',
    top: '14%',
    right: '14%',
    width: '16%',
    height: '16%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
