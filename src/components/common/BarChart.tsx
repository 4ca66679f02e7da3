import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';

interface BarChartProps {
  /** Oldest first. The last bar is highlighted. */
  values: readonly number[];
  /** Gives the values to a screen reader. */
  label: string;
}

export function BarChart({ values, label }: BarChartProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...values, 1);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === values.length - 1 && styles.lastBar,
            { height: `${(value / maxValue) * 100}%` },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, height: sizes.barChart },
  bar: {
    flex: 1,
    minHeight: spacing.xxs,
    borderRadius: radii.xs,
    backgroundColor: colors.primaryBorder,
  },
  lastBar: { backgroundColor: colors.primaryText },
}));
