import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  list: { paddingBottom: spacing.md },
  body: { gap: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  bylineTexts: { flex: 1 },
}));
