import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  list: { paddingTop: spacing.xs, paddingBottom: sizes.floatingButtonClearance },
}));
