import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  deletion: { marginTop: spacing.lg },
  rowSpinner: { width: sizes.touchTarget },
  requests: { flex: 1, backgroundColor: colors.background },
  bulkActions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  request: { marginHorizontal: spacing.md, marginTop: spacing.sm, marginBottom: spacing.xs },
  requestBody: {
    maxWidth: sizes.formMaxWidth,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  button: { flexGrow: 1 },
}));
