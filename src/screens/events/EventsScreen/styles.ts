import { createStyles } from '../../../theme';

const DAYS_PER_WEEK = 7;

export const useStyles = createStyles(({ borderWidths, sizes, spacing }) => ({
  list: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingBottom: sizes.floatingButtonClearance,
  },
  inset: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  calendarFrame: { alignItems: 'center', padding: spacing.md, paddingBottom: 0 },
  calendar: {
    width: '100%',
    // At 320 dp the card extends into the frame's padding, so that each day is a touch target.
    minWidth: DAYS_PER_WEEK * sizes.touchTarget + 2 * borderWidths.thin,
    paddingVertical: spacing.xs,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.control,
    paddingLeft: spacing.md,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', paddingRight: spacing.md },
}));
