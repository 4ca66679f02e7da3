import { MAX_EVENT_DATE, toIsoDate, toIsoMonth } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { MonthCalendar } from './MonthCalendar/MonthCalendar';
import { MonthHeader } from './MonthCalendar/MonthHeader';
import { YearPicker } from './YearPicker';

/** Dates are `YYYY-MM-DD`. */
interface DatePickerProps {
  value: string | null;
  minDate?: string;
  maxDate?: string;
  onSelect: (date: string) => void;
}

interface DatePickerSheetProps extends DatePickerProps {
  isVisible: boolean;
  title: string;
  /** Adds a Clear button while there is a value. */
  onClear?: () => void;
  /** Also called after `onSelect` and `onClear`. */
  onClose: () => void;
}

function DatePicker({
  value,
  minDate = '1900-01-01',
  maxDate = MAX_EVENT_DATE,
  onSelect,
}: DatePickerProps): ReactElement {
  const [minMonth, maxMonth] = [toIsoMonth(minDate), toIsoMonth(maxDate)];
  const [requestedMonth, setMonth] = useState(() => toIsoMonth(value ?? toIsoDate(Date.now())));
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  // The median of the three is the requested month, clamped to the limits.
  const [, month = requestedMonth] = [minMonth, requestedMonth, maxMonth].sort();
  const monthProps = { month, minMonth, maxMonth };

  if (isChoosingYear) {
    return (
      <YearPicker
        {...monthProps}
        onMonthChange={(nextMonth) => {
          setMonth(nextMonth);
          setIsChoosingYear(false);
        }}
      />
    );
  }
  return (
    <>
      <MonthHeader
        {...monthProps}
        onMonthChange={setMonth}
        onChooseYear={() => setIsChoosingYear(true)}
      />
      <MonthCalendar
        month={month}
        minDate={minDate}
        maxDate={maxDate}
        selectedDate={value}
        onSelectDate={onSelect}
      />
    </>
  );
}

export function DatePickerSheet({
  isVisible,
  title,
  onSelect,
  onClear,
  onClose,
  ...pickerProps
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <View style={styles.picker}>
        <DatePicker
          {...pickerProps}
          onSelect={(date) => {
            onSelect(date);
            onClose();
          }}
        />
      </View>
      {onClear && pickerProps.value !== null && (
        <Button
          label={t('events.calendar.clear')}
          variant="text"
          onPress={() => {
            onClear();
            onClose();
          }}
        />
      )}
    </BottomSheet>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  picker: { minHeight: sizes.datePicker, paddingHorizontal: spacing.xs },
}));
