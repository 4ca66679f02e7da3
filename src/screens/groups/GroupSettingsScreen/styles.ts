import { createStyles } from '../../../theme';

export const useStyles = createStyles(
  ({ avatarSizes, borderWidths, colors, isLargeText, radii, sizes, spacing }) => ({
    fill: { flex: 1 },
    hidden: { display: 'none' },
    deletion: { marginTop: spacing.lg },
    rowSpinner: { width: sizes.touchTarget },
    bulkActions: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderBottomWidth: borderWidths.thin,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    request: { borderBottomWidth: borderWidths.thin, borderColor: colors.border },
    requestBody: {
      maxWidth: sizes.formMaxWidth,
      gap: spacing.sm,
      paddingLeft: spacing.lg + (isLargeText ? 0 : avatarSizes.md + spacing.md),
      paddingRight: spacing.lg,
      paddingBottom: spacing.md,
    },
    requestNote: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.field },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
    button: { flexGrow: 1 },
  }),
);
