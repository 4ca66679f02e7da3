import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ sizes }) => ({
  list: { paddingBottom: sizes.floatingButtonClearance },
}));
