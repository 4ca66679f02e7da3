import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  field: { gap: spacing.sm },
  previews: { flexDirection: 'row', gap: spacing.md },
  miniature: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  miniatureHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    padding: spacing.sm,
    backgroundColor: colors.header,
  },
  miniatureBody: { gap: spacing.sm, padding: spacing.sm, paddingVertical: spacing.md },
  miniatureTabs: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: spacing.sm,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bubble: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: {
    alignSelf: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  // Six in a row.
  swatchTarget: { width: '16.6%', alignItems: 'center' },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thick,
    borderColor: colors.border,
  },
  logoRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  logoFrame: { padding: spacing.sm, borderRadius: radii.bubble, backgroundColor: colors.field },
}));
