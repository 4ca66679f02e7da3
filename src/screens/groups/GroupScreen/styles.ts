import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ sizes, spacing, typography }) => ({
  fill: { flex: 1 },
  summary: {
    maxWidth: sizes.formMaxWidth,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  identity: { gap: spacing.xs, pointerEvents: 'none' },
  members: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: typography.small.lineHeight + typography.caption.lineHeight,
  },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, pointerEvents: 'box-none' },
  shortcut: { flexGrow: 1 },
  notice: { marginHorizontal: spacing.md, marginTop: spacing.md },
  pinnedPosts: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  fileFilter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  fileSearch: {
    flexGrow: 1,
    flexBasis: sizes.minSearchField,
    marginHorizontal: 0,
    marginTop: 0,
    marginBottom: 0,
  },
  fileKinds: { flexDirection: 'row', gap: spacing.sm },
  about: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.md,
    padding: spacing.md,
  },
}));
