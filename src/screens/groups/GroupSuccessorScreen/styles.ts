import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  hint: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
}));
