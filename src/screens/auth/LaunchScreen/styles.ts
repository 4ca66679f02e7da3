import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  spinner: { position: 'absolute', bottom: sizes.control, alignSelf: 'center' },
}));
