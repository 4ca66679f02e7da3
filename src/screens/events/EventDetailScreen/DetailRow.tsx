import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppPressable, type AppPressableProps } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { createStyles, useTheme } from '../../../theme';
import type { IconName } from '../../../types/icon';

interface DetailRowProps extends Pick<AppPressableProps, 'onPress' | 'role' | 'aria-label'> {
  title: ReactNode;
  subtitle?: string;
  /** Shown on a tile, unless `leading` replaces it. */
  icon?: IconName;
  leading?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function DetailRow({
  title,
  subtitle,
  icon,
  leading,
  children,
  ...pressableProps
}: DetailRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const tile = icon && (
    <View style={styles.tile}>
      <Icon name={icon} color="primaryText" />
    </View>
  );
  const content = (
    <>
      {!isLargeText && (
        <View aria-hidden style={!!children && styles.topLeading}>
          {leading ?? tile}
        </View>
      )}
      <View style={styles.texts}>
        {typeof title === 'string' ? <AppText weight="semibold">{title}</AppText> : title}
        {!!subtitle && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
  if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable {...pressableProps} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size="md" color="textSecondary" />
    </AppPressable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.row,
    height: sizes.row,
    borderRadius: radii.card,
    backgroundColor: colors.primarySoft,
  },
  topLeading: { alignSelf: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
}));
