import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg + spacing.xxs,
    paddingRight: spacing.sm,
  },
  bannerText: {
    flex: 1,
    paddingLeft: spacing.sm,
    borderLeftWidth: borderWidths.indicator,
    borderColor: colors.primaryText,
  },
  tray: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  closedBar: { padding: spacing.sm, borderTopWidth: borderWidths.thin, borderColor: colors.border },
}));
