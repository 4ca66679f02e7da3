import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ spacing }) => ({ section: { gap: spacing.xs } }));
