import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  list: { paddingBottom: spacing.md },
  cell: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  body: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  heading: { gap: spacing.xxs },
  actions: { padding: spacing.xs },
  singleAction: { alignItems: 'flex-end' },
}));
