import { createStyles } from '../../../theme';

export const useStyles = createStyles(
  ({ borderWidths, colors, fontScale, radii, sizes, spacing, typography }) => ({
    section: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    optionRow: { flexDirection: 'row', alignItems: 'flex-start' },
    fill: { flex: 1 },
    // Level with the input, which is below its label.
    removeButton: { marginTop: typography.small.lineHeight * fontScale + spacing.sm + spacing.xxs },
    date: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      alignContent: 'center',
      minHeight: sizes.control,
      paddingLeft: spacing.md,
      borderWidth: borderWidths.thin,
      borderColor: colors.borderStrong,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    addButton: { alignSelf: 'flex-start' },
  }),
);
