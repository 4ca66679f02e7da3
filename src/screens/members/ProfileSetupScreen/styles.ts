import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  introduction: { gap: spacing.xs },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkboxLabel: { flex: 1 },
}));
