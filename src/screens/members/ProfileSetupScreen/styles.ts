import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, sizes, spacing }) => ({
  previewHeader: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  previewField: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  previewText: { maxWidth: '100%' },
  footer: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
  },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth - 2 * spacing.lg,
    gap: spacing.xs,
  },
}));
