import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  resultLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  resultText: { flex: 1 },
  error: { margin: spacing.lg },
}));
