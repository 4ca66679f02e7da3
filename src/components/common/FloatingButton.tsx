import type { ReactElement } from 'react';
import { createStyles } from '../../theme';
import { IconButton, type IconAction } from './IconButton';

export function FloatingButton(action: IconAction): ReactElement {
  const styles = useStyles();
  return <IconButton {...action} color="onPrimary" style={styles.button} />;
}

const useStyles = createStyles(({ colors, shadows, sizes, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
