import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { getFirstWeekday } from '../../../utils/deviceCalendar';
import { AppText } from '../../common/AppText';
import { useStyles } from './styles';

export function WeekdayRow(): ReactElement {
  const styles = useStyles();
  const weekdays = moment.weekdays();
  const firstIndex = getFirstWeekday();
  return (
    <View aria-hidden style={styles.weekdays}>
      {[...weekdays.slice(firstIndex), ...weekdays.slice(0, firstIndex)].map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.fill}
        >
          {weekday.charAt(0)}
        </AppText>
      ))}
    </View>
  );
}
