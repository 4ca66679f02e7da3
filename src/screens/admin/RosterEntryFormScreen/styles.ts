import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  lockedField: {
    borderColor: colors.border,
    backgroundColor: colors.field,
    color: colors.textSecondary,
  },
}));
