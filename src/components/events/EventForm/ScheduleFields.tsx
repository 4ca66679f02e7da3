import { shiftEventEnd, type EventFields } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '../../common/SwitchRow';
import { DateTimeField } from './DateTimeField';
import { useStyles } from './styles';

/** The start and end are validated together, as soon as one of them changes. */
export function ScheduleFields({ form }: { form: UseFormReturn<EventFields> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, getValues, trigger } = form;
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const { field: allDayField } = useController({ control, name: 'isAllDay' });
  const validateSchedule = () => void trigger(['start', 'end']);

  return (
    <>
      <DateTimeField
        labels={t('events.form.start', { returnObjects: true })}
        value={start.field.value}
        hasTime={!allDayField.value}
        errorCode={start.fieldState.error?.message}
        onChange={(value) => {
          end.field.onChange(shiftEventEnd(getValues(), value));
          start.field.onChange(value);
          validateSchedule();
        }}
      />
      <DateTimeField
        labels={t('events.form.end', { returnObjects: true })}
        value={end.field.value}
        hasTime={!allDayField.value}
        errorCode={end.fieldState.error?.message}
        onChange={(value) => {
          end.field.onChange(value);
          validateSchedule();
        }}
      />
      <View style={styles.flushRow}>
        <SwitchRow
          label={t('events.time.allDay')}
          value={allDayField.value}
          onValueChange={(value) => {
            allDayField.onChange(value);
            validateSchedule();
          }}
        />
      </View>
    </>
  );
}
