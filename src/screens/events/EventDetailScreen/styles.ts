import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, isLargeText, radii, spacing }) => ({
  section: { gap: spacing.xs },
  options: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  option: {
    ...(isLargeText
      ? {
          flexDirection: 'row-reverse',
          alignItems: 'center',
          justifyContent: 'space-between',
          paddingHorizontal: spacing.lg,
        }
      : { flex: 1 }),
    gap: spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  lockedOption: { borderColor: colors.muted, backgroundColor: colors.muted },
  optionCount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
