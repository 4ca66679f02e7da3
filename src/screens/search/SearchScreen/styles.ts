import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  error: { margin: spacing.lg },
  footer: { margin: spacing.lg, marginTop: 0 },
}));
