import { QR_CODE_SIZE } from '../../../components/common/QrCode';
import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  details: { flexGrow: 1, flexBasis: QR_CODE_SIZE, gap: spacing.xs },
  status: { alignItems: 'center', gap: spacing.xxs, marginBottom: spacing.md },
}));
