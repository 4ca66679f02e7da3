import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, opacities, radii, spacing }) => ({
  // The pills overlap the bubble's edge, and their touch targets extend beyond them.
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    maxWidth: '100%',
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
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
