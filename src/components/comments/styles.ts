import { createStyles } from '../../theme';

export const useStyles = createStyles(({ borderWidths, colors, isLargeText, sizes, spacing }) => ({
  listContent: { paddingBottom: spacing.md },
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.formMaxWidth },
  commentsSection: { borderTopWidth: borderWidths.thin, borderColor: colors.border },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    minHeight: sizes.row,
    paddingLeft: spacing.md,
  },
  // Aligns the label with the heading when it wraps below it.
  followButton: { marginLeft: -spacing.md },
  emptyComments: { padding: spacing.xl },
  comment: { paddingHorizontal: spacing.lg, paddingTop: isLargeText ? spacing.md : spacing.xs },
  // The line continues below the centre of the parent's avatar.
  reply: {
    marginLeft:
      spacing.lg + (isLargeText ? 0 : sizes.touchTarget / 2 - spacing.xs - borderWidths.thin),
    paddingLeft: spacing.sm,
    borderLeftWidth: borderWidths.thick,
    borderColor: colors.border,
  },
  marked: { backgroundColor: colors.primarySoft },
  commentBody: {
    gap: spacing.sm,
    marginLeft: isLargeText ? 0 : sizes.touchTarget,
    paddingTop: spacing.xxs,
  },
  commentActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    minHeight: spacing.md,
    marginLeft: (isLargeText ? 0 : sizes.touchTarget) - spacing.xs,
    marginRight: -spacing.md,
  },
  collapsed: { paddingBottom: spacing.sm },
  notice: { margin: spacing.sm },
  composerAccessory: { marginHorizontal: spacing.sm, marginTop: spacing.sm },
}));
