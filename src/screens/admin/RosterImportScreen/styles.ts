import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, isLargeText, spacing }) => ({
  fill: { flex: 1 },
  stepTrack: { backgroundColor: colors.border },
  stepBar: { height: spacing.xs, backgroundColor: colors.primary },
  stack: { gap: spacing.sm },
  table: { flexGrow: 1 },
  column: { flexGrow: 1 },
  cell: { padding: spacing.sm },
  headingCell: { backgroundColor: colors.field },
  rule: {
    flexDirection: 'row',
    alignItems: isLargeText ? 'baseline' : 'flex-start',
    gap: spacing.sm,
  },
  listHeader: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
  emptyTab: { padding: spacing.xxl },
  numberedRow: {
    gap: spacing.xxs,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  rowHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  rowTitle: { flexGrow: 1, flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
