import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identityText: { flex: 1, gap: spacing.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fields: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { maxWidth: '100%' },
  button: { flexGrow: 1 },
}));
