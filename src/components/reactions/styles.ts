import { createStyles } from '../../theme';

export const useStyles = createStyles(({ borderWidths, colors, opacities, radii, spacing }) => ({
  pillTarget: { justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs - borderWidths.thin,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  largePill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs + borderWidths.thin },
  sheetPicker: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  picker: { flexDirection: 'row', justifyContent: 'space-between' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.primarySoft },
  disabled: { opacity: opacities.disabled },
}));
