import { createStyles } from '../../../theme';

export const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  // The library's own padding would make a day narrower than a touch target at 320 dp.
  grid: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  dayCircle: {
    width: sizes.calendarDay,
    height: sizes.calendarDay,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  today: { backgroundColor: colors.primarySoft },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    width: sizes.calendarDot,
    height: sizes.calendarDot,
    borderRadius: radii.pill,
    backgroundColor: colors.accentText,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
