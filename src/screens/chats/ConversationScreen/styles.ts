import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  messages: { flex: 1, backgroundColor: colors.background },
}));
