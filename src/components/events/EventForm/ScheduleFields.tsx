import { shiftEventEnd, toInstant, type EventFields } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { DateTimeField } from './DateTimeField';
import { TimezoneField } from './TimezoneField';

/** The start, end and zone are validated together, as soon as one of them changes. */
export function ScheduleFields({ form }: { form: UseFormReturn<EventFields> }): ReactElement {
  const { control, getValues, trigger } = form;
  const start = useController({ control, name: 'start' });
  const end = useController({ control, name: 'end' });
  const timezone = useController({ control, name: 'timezone' });
  const validateSchedule = () => void trigger(['start', 'end']);

  return (
    <>
      <DateTimeField
        name="start"
        value={start.field.value}
        errorCode={start.fieldState.error?.message}
        onChange={(value) => {
          end.field.onChange(shiftEventEnd(getValues(), value));
          start.field.onChange(value);
          validateSchedule();
        }}
      />
      <DateTimeField
        name="end"
        value={end.field.value}
        errorCode={end.fieldState.error?.message}
        onChange={(value) => {
          end.field.onChange(value);
          validateSchedule();
        }}
      />
      <TimezoneField
        value={timezone.field.value}
        startsAt={toInstant(start.field.value, timezone.field.value)}
        onChange={(value) => {
          timezone.field.onChange(value);
          validateSchedule();
        }}
      />
    </>
  );
}
