import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, sizes, spacing }) => ({
  listContent: { paddingBottom: spacing.md },
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.formMaxWidth },
  commentsSection: { borderTopWidth: borderWidths.thin, borderColor: colors.border },
  emptyComments: { padding: spacing.xl },
  comment: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  commentBody: {
    gap: spacing.sm,
    marginLeft: sizes.touchTarget + spacing.md,
    paddingTop: spacing.xxs,
  },
  notice: { margin: spacing.sm },
  composerAccessory: { marginHorizontal: spacing.sm, marginTop: spacing.sm },
}));
