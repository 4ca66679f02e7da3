import { createStyles } from '../../../theme';

export const useStyles = createStyles(() => ({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
}));
