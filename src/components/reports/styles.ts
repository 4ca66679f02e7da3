import { createStyles } from '../../theme';

export const useStyles = createStyles(({ avatarSizes, colors, radii, spacing }) => ({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  copy: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  profilePhoto: { width: avatarSizes.xl, height: avatarSizes.xl, borderRadius: radii.card },
  reason: { alignItems: 'flex-start', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
}));
