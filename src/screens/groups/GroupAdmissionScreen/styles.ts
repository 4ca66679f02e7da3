import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flex: 1 },
  removeButton: { marginTop: spacing.xl, marginRight: -spacing.sm },
  addButton: { alignSelf: 'flex-start' },
}));
