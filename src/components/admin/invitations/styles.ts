import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  list: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.sm,
    padding: spacing.lg,
  },
  sections: { gap: spacing.lg },
  sectionHint: { paddingHorizontal: spacing.xs },
  card: { gap: spacing.md },
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  mailHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.header,
  },
  mailBody: { gap: spacing.sm, padding: spacing.lg },
  messageInput: { minHeight: sizes.multilineField + spacing.xl },
  action: { marginVertical: -spacing.xs },
}));
