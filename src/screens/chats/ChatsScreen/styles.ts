import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ avatarSizes, radii, spacing, tints }) => ({
  archiveIcon: { alignItems: 'center', width: avatarSizes.md },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  prompt: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: tints.brand.background,
  },
  promptNotice: { flex: 1, paddingRight: 0 },
}));
