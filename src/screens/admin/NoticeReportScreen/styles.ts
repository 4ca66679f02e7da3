import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  header: { backgroundColor: colors.background },
  cards: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.md,
    padding: spacing.md,
  },
  card: { gap: spacing.md },
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
