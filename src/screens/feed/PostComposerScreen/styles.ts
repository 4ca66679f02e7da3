import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ borderWidths, colors, sizes, spacing }) => ({
  text: { minHeight: sizes.multilineField + sizes.control },
  publishTime: { padding: spacing.lg, paddingTop: 0 },
  mailNotice: { marginHorizontal: spacing.lg },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
    paddingRight: spacing.lg,
    borderTopWidth: borderWidths.thin,
    borderColor: colors.border,
  },
}));
