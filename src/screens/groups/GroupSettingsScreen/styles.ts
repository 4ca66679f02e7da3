import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  selectButton: { marginLeft: 'auto' },
  selectionCount: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
  cards: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.formMaxWidth },
  bulkActions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  request: { marginHorizontal: spacing.md, marginTop: spacing.sm, marginBottom: spacing.xs },
  requestBody: {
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
