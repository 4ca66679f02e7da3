import {
  getDefaultUntilDate,
  getMaxUntilDate,
  getRecurrenceError,
  listFrequencies,
  resolveFrequency,
  type EventFields,
  type RecurrenceFrequency,
} from '@clubroom/domain';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatFrequency, formatFrequencyHint } from '../../../utils/events/formatRecurrence';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { AlertText } from '../../common/AlertText';
import { AppText } from '../../common/AppText';
import { BottomSheet } from '../../common/BottomSheet';
import { RadioGroup } from '../../common/RadioGroup';
import { DatePickerSheet } from '../DatePickerSheet';
import { PickerField } from '../PickerField';

interface RecurrenceFieldsProps {
  form: UseFormReturn<EventFields>;
  /** A hidden field stays registered, so that `useEditForm` keeps it current. */
  isHidden: boolean;
}

export function RecurrenceFields({
  form: { control },
  isHidden,
}: RecurrenceFieldsProps): ReactElement | null {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'frequency' | 'untilDate' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const { field, formState } = useController({ control, name: 'recurrence' });
  if (isHidden) return null;
  const { value: recurrence, onChange } = field;
  const isEdited = 'recurrence' in formState.dirtyFields || 'start' in formState.dirtyFields;
  const frequency = recurrence && resolveFrequency(recurrence.frequency, start.date);
  const errorCode = isEdited ? getRecurrenceError({ start, end, recurrence }) : null;

  function selectFrequency(value: RecurrenceFrequency | 'once'): void {
    const untilDate = recurrence?.untilDate ?? getDefaultUntilDate(start.date);
    onChange(value === 'once' ? null : { frequency: value, untilDate });
    closeSheet();
  }

  return (
    <>
      <PickerField
        icon="repeat-outline"
        label={t('series.repeats')}
        value={frequency ? formatFrequency(frequency, start.date) : t('series.once')}
        onPress={() => setOpenSheet('frequency')}
      >
        <BottomSheet
          isVisible={openSheet === 'frequency'}
          title={t('series.repeats')}
          isPadded
          onClose={closeSheet}
        >
          <RadioGroup<RecurrenceFrequency | 'once'>
            label={t('series.howOften')}
            value={frequency ?? 'once'}
            options={[
              { value: 'once', label: t('series.once') },
              ...listFrequencies(start.date).map((value) => ({
                value,
                label: formatFrequency(value, start.date),
                description: formatFrequencyHint(value, start.date),
              })),
            ]}
            onChange={selectFrequency}
          />
        </BottomSheet>
      </PickerField>
      {recurrence && (
        <PickerField
          icon="calendar-outline"
          label={t('series.until')}
          value={moment(recurrence.untilDate).format('ddd D MMM YYYY')}
          isInvalid={errorCode !== null}
          onPress={() => setOpenSheet('untilDate')}
        >
          {errorCode ? (
            <AlertText variant="small" color="danger">
              {getErrorMessage({ code: errorCode })}
            </AlertText>
          ) : (
            <AppText variant="caption" color="textSecondary">
              {t('series.hint')}
            </AppText>
          )}
          <DatePickerSheet
            isVisible={openSheet === 'untilDate'}
            title={t('series.until')}
            value={recurrence.untilDate}
            minDate={start.date}
            maxDate={getMaxUntilDate(start.date)}
            onSelect={(untilDate) => onChange({ ...recurrence, untilDate })}
            onClose={closeSheet}
          />
        </PickerField>
      )}
    </>
  );
}
