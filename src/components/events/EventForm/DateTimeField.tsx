import { MIN_EVENT_DATE, type LocalDateTime } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPickerDate, formatTimeOfDay } from '../../../utils/formatDate';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { AlertText } from '../../common/AlertText';
import { AppText } from '../../common/AppText';
import { DatePickerSheet } from '../DatePickerSheet';
import { PickerButton } from '../PickerButton';
import { useStyles } from './styles';
import { TimePickerSheet } from './TimePickerSheet';

const DATE_BUTTON_WIDTH = 188;
const TIME_BUTTON_WIDTH = 124;

interface DateTimeFieldProps {
  labels: Record<'label' | 'date' | 'time', string>;
  minDate?: string;
  value: LocalDateTime;
  hasTime: boolean;
  errorCode: string | undefined;
  onChange: (value: LocalDateTime) => void;
}

export function DateTimeField({
  labels,
  minDate = MIN_EVENT_DATE,
  value,
  hasTime,
  errorCode,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'date' | 'time' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isInvalid = errorCode !== undefined;

  const timeText = formatTimeOfDay(value.time);

  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {labels.label}
      </AppText>
      <View style={styles.row}>
        <PickerButton
          icon="calendar-outline"
          label={labels.date}
          value={formatPickerDate(value.date)}
          baseWidth={DATE_BUTTON_WIDTH}
          isInvalid={isInvalid}
          onPress={() => setOpenSheet('date')}
        />
        {hasTime && (
          <PickerButton
            icon="time-outline"
            label={labels.time}
            value={timeText}
            baseWidth={TIME_BUTTON_WIDTH}
            isInvalid={isInvalid}
            onPress={() => setOpenSheet('time')}
          />
        )}
      </View>
      {isInvalid && (
        <AlertText variant="small" color="danger">
          {getErrorMessage({ code: errorCode })}
        </AlertText>
      )}
      <DatePickerSheet
        isVisible={openSheet === 'date'}
        title={labels.date}
        value={value.date}
        minDate={minDate}
        onSelect={(date) => onChange({ ...value, date })}
        onClose={closeSheet}
      />
      <TimePickerSheet
        isVisible={openSheet === 'time'}
        title={t('events.form.fieldValue', { label: labels.time, value: timeText })}
        value={value.time}
        onChange={(time) => onChange({ ...value, time })}
        onClose={closeSheet}
      />
    </View>
  );
}
