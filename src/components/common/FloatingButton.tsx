import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../../theme';
import { IconButton, type IconAction } from './IconButton';

/** In a narrower window the label would cover half of a row. */
const MIN_LABELLED_WINDOW_WIDTH = 360;

export function FloatingButton(action: IconAction): ReactElement {
  const styles = useStyles();
  const isLabelVisible = useWindowDimensions().width >= MIN_LABELLED_WINDOW_WIDTH;
  return (
    <View style={styles.backdrop}>
      <IconButton
        {...action}
        color="onPrimary"
        isLabelVisible={isLabelVisible}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  // Hides the list behind the button while that is dimmed.
  backdrop: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  button: {
    minWidth: sizes.floatingButton,
    height: sizes.floatingButton,
    backgroundColor: colors.primary,
  },
}));
