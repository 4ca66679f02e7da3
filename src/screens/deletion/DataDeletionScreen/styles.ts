import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  pendingCard: { alignItems: 'flex-start', gap: spacing.md },
}));
