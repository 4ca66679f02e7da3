import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from './AppText';

interface FigureRowProps {
  figures: readonly { count: number; label: string }[];
}

/** The large numbers above a chart. */
export function FigureRow({ figures }: FigureRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.figures}>
      {figures.map(({ count, label }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="title">{formatCount(count)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    marginBottom: spacing.md,
  },
  figure: { flexGrow: 1 },
}));
