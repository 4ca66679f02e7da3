import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, isLargeText, sizes, spacing }) => ({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    columnGap: spacing.sm,
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  welcome: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    padding: spacing.md,
    paddingBottom: 0,
  },
  greeting: { gap: spacing.sm, padding: spacing.lg, backgroundColor: colors.primarySoft },
  greetingTitle: { marginRight: spacing.xxl },
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.xs },
  groups: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
  setupButton: { margin: spacing.lg },
  groupRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  // With large text, the button wraps below the name.
  groupTexts: { flex: 1, minWidth: isLargeText ? '75%' : 0 },
}));
