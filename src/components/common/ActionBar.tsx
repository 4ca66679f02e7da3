import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';

/** Holds a screen's main button beneath its scrolling content. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, sizes, spacing }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
