import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.lg },
  collapsedSection: { display: 'none' },
  field: { gap: spacing.sm },
  // Cancels the padding of a `ListRow`.
  flushRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
