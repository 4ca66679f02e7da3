import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, spacing }) => ({
  field: { gap: spacing.sm },
  lockedField: {
    borderColor: colors.border,
    backgroundColor: colors.field,
    color: colors.textSecondary,
  },
}));
