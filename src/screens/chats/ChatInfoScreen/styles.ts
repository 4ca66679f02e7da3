import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  identity: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
  title: { marginTop: spacing.sm },
  nameButton: { marginTop: spacing.sm },
  mediaStrip: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  mediaCell: { flex: 1 },
}));
