import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkboxLabel: { flex: 1 },
}));
