import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme';

interface TransferProgressProps {
  label: string;
  percent: number;
  color: ColorName;
}

export function TransferProgress({ label, percent, color }: TransferProgressProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={{ width: `${percent}%`, backgroundColor }} />
      <View style={[styles.remainder, { backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ opacities, radii, spacing }) => ({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    height: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  remainder: { flex: 1, opacity: opacities.disabled },
}));
