import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  heading: { backgroundColor: colors.surface },
  indexedRow: { paddingRight: sizes.touchTarget - spacing.sm },
  indexColumn: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: spacing.sm,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  index: { flex: 1, width: sizes.touchTarget },
  indexLetter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  indexLabel: { position: 'absolute' },
  indexPreview: {
    position: 'absolute',
    right: sizes.touchTarget + spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    marginTop: -sizes.floatingButton / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
