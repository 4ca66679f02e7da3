import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  list: { paddingVertical: spacing.xs },
  spinner: { padding: spacing.lg },
  grid: { flex: 1, paddingHorizontal: spacing.xs },
  cell: { padding: spacing.xxs },
  fileItem: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  fileLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  file: { flex: 1 },
}));
