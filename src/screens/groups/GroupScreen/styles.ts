import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  notice: { borderRadius: 0, paddingHorizontal: spacing.lg },
  introduction: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  name: { flex: 1 },
}));
