import {
  getDefaultUntilDate,
  getMaxUntilDate,
  getRecurrenceError,
  listFrequencies,
  resolveFrequency,
  type EventFields,
} from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatFrequency, formatFrequencyHint } from '../../../utils/events/formatRecurrence';
import { formatPickerDate } from '../../../utils/formatDate';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { AlertText } from '../../common/AlertText';
import { AppText } from '../../common/AppText';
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
  const { showActionSheet } = useDialogs();
  const [isDatePickerVisible, setIsDatePickerVisible] = useState(false);
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const { field, formState } = useController({ control, name: 'recurrence' });
  if (isHidden) return null;
  const { value: recurrence, onChange } = field;
  const isEdited = 'recurrence' in formState.dirtyFields || 'start' in formState.dirtyFields;
  const frequency = recurrence && resolveFrequency(recurrence.frequency, start.date);
  const errorCode = isEdited ? getRecurrenceError({ start, end, recurrence }) : null;

  function chooseFrequency(): void {
    const untilDate = recurrence?.untilDate ?? getDefaultUntilDate(start.date);
    showActionSheet({
      title: t('series.repeats'),
      actions: [
        { label: t('series.once'), isSelected: !frequency, onPress: () => onChange(null) },
        ...listFrequencies(start.date).map((option) => ({
          label: formatFrequency(option, start.date),
          description: formatFrequencyHint(option, start.date),
          isSelected: option === frequency,
          onPress: () => onChange({ frequency: option, untilDate }),
        })),
      ],
    });
  }

  return (
    <>
      <PickerField
        icon="repeat-outline"
        label={t('series.repeats')}
        value={frequency ? formatFrequency(frequency, start.date) : t('series.once')}
        onPress={chooseFrequency}
      />
      {recurrence && (
        <PickerField
          icon="calendar-outline"
          label={t('series.until')}
          value={formatPickerDate(recurrence.untilDate)}
          isInvalid={errorCode !== null}
          onPress={() => setIsDatePickerVisible(true)}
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
            isVisible={isDatePickerVisible}
            title={t('series.until')}
            value={recurrence.untilDate}
            minDate={start.date}
            maxDate={getMaxUntilDate(start.date)}
            onSelect={(untilDate) => onChange({ ...recurrence, untilDate })}
            onClose={() => setIsDatePickerVisible(false)}
          />
        </PickerField>
      )}
    </>
  );
}
