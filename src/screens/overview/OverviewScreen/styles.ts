import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ avatarSizes, spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg },
  sections: { gap: spacing.xl },
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  cell: { paddingHorizontal: spacing.sm },
  card: { flexGrow: 1 },
  cover: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    minHeight: avatarSizes.xl + spacing.lg,
    padding: spacing.md,
  },
  cardTexts: { gap: spacing.xxs, padding: spacing.md },
  member: { alignItems: 'center', gap: spacing.xs },
}));
