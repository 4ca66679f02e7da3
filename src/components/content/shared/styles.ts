import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  list: { paddingVertical: spacing.xs },
  spinner: { padding: spacing.lg },
  grid: { paddingHorizontal: spacing.xs },
  cell: { padding: spacing.xxs },
  fileItem: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  fileLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
