import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { MAX_BAR_FONT_SCALE } from '../../../theme/scales';
import { formatFullDate } from '../../../utils/events/formatEventTime';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { useStyles } from './styles';

export interface DayMarking {
  selected?: boolean;
  eventCount?: number;
}

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: DayMarking;
  onPress?: (date: DateData) => void;
}

export function CalendarDay({
  date,
  state,
  marking = {},
  onPress,
}: CalendarDayProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!date) return null;

  const { selected: isSelected = false, eventCount = 0 } = marking;
  const isToday = state === 'today';
  const isDisabled = state === 'disabled';
  const label = compact([
    formatFullDate(date.dateString),
    isToday && t('events.calendar.today'),
    eventCount > 0 && t('events.calendar.eventCount', { count: eventCount }),
    isSelected && t('events.calendar.selected'),
  ]).join(', ');
  const unselectedColor = isToday ? 'primaryText' : 'text';

  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      <View style={[styles.dayCircle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="small"
          weight={isToday || isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {date.day}
        </AppText>
        {eventCount > 0 && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </AppPressable>
  );
}
