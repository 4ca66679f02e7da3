import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ sizes, spacing }) => ({
  list: { paddingBottom: sizes.floatingButtonClearance },
  inset: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  calendar: { margin: spacing.md, marginBottom: 0, paddingVertical: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.control,
    paddingLeft: spacing.md,
  },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  cardTexts: { flex: 1, gap: spacing.xxs },
}));
