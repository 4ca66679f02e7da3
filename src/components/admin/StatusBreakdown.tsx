import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';

interface StatusBreakdownProps {
  /** The large figure, which `caption` follows. */
  count: number;
  caption: string;
  segments: { label: string; count: number; color: ColorName }[];
}

/** A figure, a stacked bar and its legend, which omit empty `segments`. */
export function StatusBreakdown({
  count: mainCount,
  caption,
  segments,
}: StatusBreakdownProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ count }) => count > 0);
  return (
    <View style={styles.breakdown}>
      <View accessible style={styles.figure}>
        <AppText variant="title">{formatCount(mainCount)}</AppText>
        <AppText variant="small" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {visibleSegments.map(({ label, count, color }) => (
          <View
            key={label}
            style={[styles.segment, { flex: count, backgroundColor: colors[color] }]}
          />
        ))}
      </View>
      {visibleSegments.map(({ label, count, color }) => (
        <View key={label} accessible style={styles.line}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <AppText style={styles.label}>{label}</AppText>
          <AppText weight="semibold">{formatCount(count)}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  breakdown: { gap: spacing.md },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  caption: { flexShrink: 1 },
  bar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  segment: { minWidth: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dot: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
  label: { flex: 1 },
}));
