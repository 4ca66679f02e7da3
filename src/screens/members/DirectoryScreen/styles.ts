import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';

export const useStyles = createStyles(
  ({ colors, fontScale, radii, shadows, sizes, spacing, typography }) => ({
    searchBar: { backgroundColor: colors.surface },
    chips: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
    fieldError: { marginTop: spacing.sm, marginLeft: spacing.lg, marginRight: sizes.touchTarget },
    footer: { margin: spacing.sm },
    cardRow: { flexDirection: 'row', paddingHorizontal: spacing.sm },
    cardCell: { padding: spacing.xs },
    card: { flexGrow: 1, paddingBottom: spacing.sm },
    cardProfile: {
      flexGrow: 1,
      alignItems: 'center',
      paddingTop: spacing.lg,
      paddingBottom: spacing.xs,
      paddingHorizontal: spacing.sm,
    },
    cardName: { alignSelf: 'stretch', marginTop: spacing.sm },
    cardBadges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: spacing.xs,
      marginVertical: spacing.xxs,
    },
    cardLine: { alignSelf: 'stretch' },
    cardNote: { alignSelf: 'stretch', marginTop: 'auto', paddingTop: spacing.xs },
    cardButton: { marginHorizontal: spacing.sm },
    heading: { backgroundColor: colors.surface },
    // Fits two lines of name and one of subtitle, whether or not the name wraps.
    largeTextRow: {
      alignItems: 'center',
      minHeight:
        2 * (typography.body.lineHeight * fontScale + spacing.xxs) +
        typography.small.lineHeight * MAX_BAR_FONT_SCALE +
        spacing.xxs,
    },
    subtitleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    subtitle: { flexShrink: 1 },
    indexedRow: { paddingRight: sizes.touchTarget - spacing.sm },
    indexColumn: {
      position: 'absolute',
      // Below the chips.
      top: sizes.touchTarget + spacing.md,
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
  }),
);
