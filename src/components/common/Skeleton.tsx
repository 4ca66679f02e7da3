import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Card } from './Card';

interface SkeletonProps {
  /** `cards` have the shape of posts, and `tiles` that of events. */
  variant?: 'rows' | 'cards' | 'tiles';
  count?: number;
}

export function Skeleton({
  variant = 'rows',
  count = variant === 'rows' ? 7 : 3,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const row = (
    <View style={styles.row}>
      <View style={[styles.avatar, variant === 'tiles' && styles.square]} />
      <View style={styles.lines}>
        <View style={[styles.line, styles.shortLine]} />
        <View style={[styles.line, styles.mediumLine]} />
      </View>
    </View>
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, variant === 'rows' ? styles.rows : styles.cards]}
    >
      {range(count).map((index) =>
        variant === 'rows' ? (
          <View key={index}>{row}</View>
        ) : (
          <Card key={index} style={styles.card}>
            {row}
            {variant === 'cards' && (
              <>
                <View style={styles.line} />
                <View style={[styles.line, styles.mediumLine]} />
              </>
            )}
          </Card>
        ),
      )}
    </View>
  );
}

const useStyles = createStyles(({ avatarSizes, colors, radii, spacing }) => ({
  container: { flexShrink: 1, overflow: 'hidden' },
  rows: { gap: spacing.xl, padding: spacing.lg },
  cards: { gap: spacing.md, padding: spacing.md },
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: avatarSizes.md,
    height: avatarSizes.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  square: { borderRadius: radii.card },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.border },
  shortLine: { width: '45%' },
  mediumLine: { width: '70%' },
}));
