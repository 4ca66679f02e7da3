import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
