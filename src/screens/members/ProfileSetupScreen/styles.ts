import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, sizes, spacing }) => ({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkboxLabel: { flex: 1 },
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
