import { createStyles } from '../../../../theme';

export const useStyles = createStyles(
  ({ borderWidths, colors, radii, shadows, sizes, spacing }) => ({
    container: { flex: 1 },
    content: { paddingBottom: spacing.sm },
    spinner: {
      position: 'absolute',
      alignSelf: 'center',
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    olderSpinner: { top: spacing.sm },
    newerSpinner: { bottom: spacing.sm },
    newestButton: {
      position: 'absolute',
      right: spacing.sm,
      bottom: spacing.md,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    newestCount: { position: 'absolute', top: -spacing.md },
    skeleton: {
      flex: 1,
      justifyContent: 'flex-end',
      gap: spacing.sm,
      padding: spacing.md,
      overflow: 'hidden',
    },
    skeletonBubble: {
      height: sizes.touchTarget,
      borderRadius: radii.bubble,
      backgroundColor: colors.border,
    },
  }),
);
