import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { PanResponder, View } from 'react-native';
import { createStyles, useTheme } from '../../theme';

/** The top of a sheet, which closes it on a downward swipe. */
export function SheetHandle({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_event, { dy }) => {
          if (dy > spacing.xl) onClose();
        },
      }),
    [onClose, spacing],
  );
  return (
    <View {...panHandlers}>
      <View style={styles.grip} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, spacing }) => ({
  grip: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
    opacity: opacities.disabled,
  },
}));
