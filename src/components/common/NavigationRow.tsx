import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme, type TintName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface NavigationRowProps extends ComponentProps<typeof ListRow> {
  title: string;
  /** Of the tile behind `icon`. The default is the primary colour. */
  tint?: TintName;
}

/** A row of an unpadded `Card`, with an icon on a tile and a line between it and the row above. */
export function NavigationRow({
  title,
  icon,
  tint,
  leading,
  ...rowProps
}: NavigationRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText, tints } = useTheme();
  const tile = icon && (
    <View style={[styles.tile, tint && { backgroundColor: tints[tint].background }]}>
      <Icon name={icon} size="md" color="primaryText" tint={tint} />
    </View>
  );
  return (
    <View>
      <View style={styles.divider} />
      <ListRow
        hasChevron={!!rowProps.onPress}
        {...rowProps}
        leading={!isLargeText && (leading ?? tile)}
        title={
          <AppText weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ avatarSizes, borderWidths, colors, radii, spacing }) => ({
  // Lies above the row, so the card clips the first one.
  divider: {
    position: 'absolute',
    top: -borderWidths.thin,
    left: spacing.lg,
    right: spacing.lg,
    height: borderWidths.thin,
    backgroundColor: colors.border,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: avatarSizes.sm,
    height: avatarSizes.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.primarySoft,
  },
}));
