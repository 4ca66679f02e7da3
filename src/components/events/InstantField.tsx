import { ISO_TIME_FORMAT, toIsoDate } from '@clubroom/domain';
import moment from 'moment';
import type { ComponentProps, ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { DateTimeField } from './EventForm/DateTimeField';

interface InstantFieldProps extends Pick<
  ComponentProps<typeof DateTimeField>,
  'labels' | 'errorCode'
> {
  /** Epoch ms. */
  value: number;
  onChange: (value: number) => void;
}

/** Chooses a date from today on, and a time, in the device's time zone. */
export function InstantField({ value, onChange, ...fieldProps }: InstantFieldProps): ReactElement {
  return (
    <DateTimeField
      {...fieldProps}
      hasTime
      minDate={toIsoDate(useNow())}
      value={{ date: toIsoDate(value), time: moment(value).format(ISO_TIME_FORMAT) }}
      onChange={({ date, time }) => onChange(moment(`${date}T${time}`).valueOf())}
    />
  );
}
