import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, sizes, spacing }) => ({
  section: { gap: spacing.xs },
  header: { flexDirection: 'row', paddingRight: spacing.sm + borderWidths.thin },
  title: { flex: 1 },
  footnote: { padding: spacing.xs },
  cells: { flexDirection: 'row', alignSelf: 'stretch' },
  cell: { alignItems: 'center', justifyContent: 'center', width: sizes.switchColumn },
  cellsBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  labelledCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  cellLabel: { pointerEvents: 'none' },
  // On iOS a switch aligns itself to the start.
  switch: { alignSelf: 'center' },
}));
