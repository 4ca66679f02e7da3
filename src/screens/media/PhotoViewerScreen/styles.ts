import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, spacing }) => ({
  gallery: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  previousButton: { position: 'absolute', left: spacing.sm, backgroundColor: colors.scrim },
  nextButton: { position: 'absolute', right: spacing.sm, backgroundColor: colors.scrim },
}));
