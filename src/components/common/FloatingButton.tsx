import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { IconButton, type IconAction } from './IconButton';

export function FloatingButton(action: IconAction): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <IconButton {...action} color="onPrimary" style={styles.button} />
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
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    backgroundColor: colors.primary,
  },
}));
