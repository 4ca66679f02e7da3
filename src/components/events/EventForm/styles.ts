import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
