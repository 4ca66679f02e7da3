import { createStyles } from '../../../theme';

export const useStyles = createStyles(
  ({ borderWidths, colors, isLargeText, radii, sizes, spacing }) => ({
    fill: { flex: 1 },
    search: {
      marginHorizontal: spacing.md,
      marginBottom: 0,
      borderWidth: borderWidths.thin,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    list: { paddingBottom: sizes.floatingButtonClearance },
    empty: { flexGrow: 1, paddingBottom: sizes.floatingButtonClearance },
    card: {
      flexDirection: isLargeText ? 'column' : 'row',
      gap: spacing.md,
      marginHorizontal: spacing.md,
      marginTop: spacing.md,
      padding: spacing.sm + spacing.xxs,
    },
    thumbnail: {
      minWidth: sizes.coverThumbnail,
      minHeight: sizes.coverThumbnail,
      overflow: 'hidden',
      borderRadius: radii.sm,
    },
    texts: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: spacing.xxs },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    name: { flexShrink: 1 },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
    members: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: spacing.xxl,
    },
    suggestionsHeading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingTop: spacing.xs,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
    },
    suggestions: {
      flexDirection: isLargeText ? 'column' : 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
    },
    suggestion: { flex: isLargeText ? undefined : 1, justifyContent: 'space-between' },
    suggestionCover: { height: sizes.coverThumbnail },
    suggestionTexts: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
    suggestionAction: {
      paddingHorizontal: spacing.md,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    suggestionStatus: {
      alignItems: 'flex-start',
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
    },
  }),
);
