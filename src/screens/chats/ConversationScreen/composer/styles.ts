import { createStyles } from '../../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, radii, sizes, spacing }) => ({
  tray: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  recordingField: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  recordingDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  recordingTime: { fontVariant: ['tabular-nums'] },
  review: { flex: 1, gap: spacing.sm },
  reviewRow: { flexDirection: 'row', alignItems: 'flex-start' },
  reviewField: {
    flex: 1,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.field,
  },
  reviewProgress: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: -spacing.xs,
  },
  closedBar: { padding: spacing.sm, borderTopWidth: borderWidths.thin, borderColor: colors.border },
}));
