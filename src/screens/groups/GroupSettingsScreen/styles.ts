import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  rowSpinner: { width: sizes.touchTarget },
  cards: { flex: 1, backgroundColor: colors.background },
  bulkActions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  request: { marginHorizontal: spacing.md, marginTop: spacing.sm, marginBottom: spacing.xs },
  requestBody: {
    maxWidth: sizes.formMaxWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  requestLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  requestFill: { flex: 1 },
  messageButton: { backgroundColor: colors.primarySoft },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  button: { flexGrow: 1 },
}));
