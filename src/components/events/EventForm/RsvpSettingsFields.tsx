import {
  getRsvpDeadline,
  MAX_DEADLINE_HOURS,
  MAX_EVENT_CAPACITY,
  MAX_GUEST_COUNT,
  toAsciiDigits,
  toEventPeriod,
  type EventFields,
  type RsvpSettings,
} from '@clubroom/domain';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNow } from '../../../hooks/useNow';
import { i18n } from '../../../i18n';
import { formatDateTime } from '../../../utils/formatDate';
import { formatCount } from '../../../utils/formatNumber';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { SwitchRow } from '../../common/SwitchRow';
import { TextField } from '../../common/TextField';
import { PickerField } from '../PickerField';

const HOURS_PER_DAY = 24;
const DEADLINE_HOURS = [
  null,
  1,
  3,
  ...[1, 2, 3, 5, 7, 14].map((days) => days * HOURS_PER_DAY),
  MAX_DEADLINE_HOURS,
];

function formatDeadline(hours: number | null): string {
  if (hours === null) return i18n.t('rsvps.settings.noDeadline');
  return hours % HOURS_PER_DAY === 0
    ? i18n.t('rsvps.settings.days', { count: hours / HOURS_PER_DAY })
    : i18n.t('rsvps.settings.hours', { count: hours });
}

function parseCapacity(text: string): number | null {
  const digits = toAsciiDigits(text).replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export function RsvpSettingsFields({ form }: { form: UseFormReturn<EventFields> }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'rsvps.settings' });
  const { showActionSheet } = useDialogs();
  const { field, fieldState } = useController({ control: form.control, name: 'rsvpSettings' });
  const settings = field.value;
  const startsAt = useWatch({
    control: form.control,
    compute: (fields: EventFields) => toEventPeriod(fields).startsAt,
  });
  const nowMs = useNow();
  const getDeadline = (deadlineHours: number | null): number | null =>
    getRsvpDeadline({ startsAt, rsvpSettings: { ...settings, deadlineHours } });
  const chosenDeadline = getDeadline(settings.deadlineHours);
  const updateSettings = (changes: Partial<RsvpSettings>): void =>
    field.onChange({ ...settings, ...changes });

  function chooseMaxGuestCount(): void {
    showActionSheet({
      title: t('guests'),
      actions: range(MAX_GUEST_COUNT + 1).map((count) => ({
        label: t('maxGuests', { count }),
        isSelected: count === settings.maxGuestCount,
        onPress: () => updateSettings({ maxGuestCount: count }),
      })),
    });
  }

  function chooseDeadline(): void {
    showActionSheet({
      title: t('deadline'),
      actions: DEADLINE_HOURS.map((deadlineHours) => {
        const deadline = getDeadline(deadlineHours);
        return {
          label: formatDeadline(deadlineHours),
          description: deadline === null ? undefined : formatDateTime(deadline),
          isSelected: deadlineHours === settings.deadlineHours,
          disabled: deadline !== null && deadline <= nowMs,
          onPress: () => updateSettings({ deadlineHours }),
        };
      }),
    });
  }

  return (
    <>
      <TextField
        label={t('capacity')}
        placeholder={t('noCapacity')}
        hint={settings.capacity === null ? undefined : t('capacityHint')}
        error={fieldState.error && t('capacityError', { max: formatCount(MAX_EVENT_CAPACITY) })}
        inputMode="numeric"
        value={String(settings.capacity ?? '')}
        onChangeText={(text) => updateSettings({ capacity: parseCapacity(text) })}
      />
      <PickerField
        icon="person-add-outline"
        label={t('guests')}
        value={t('maxGuests', { count: settings.maxGuestCount })}
        onPress={chooseMaxGuestCount}
      />
      <PickerField
        icon="hourglass-outline"
        label={t('deadline')}
        value={formatDeadline(settings.deadlineHours)}
        onPress={chooseDeadline}
      >
        {chosenDeadline !== null && (
          <AppText variant="caption" color={chosenDeadline <= nowMs ? 'danger' : 'textSecondary'}>
            {t(chosenDeadline <= nowMs ? 'deadlinePassed' : 'deadlineHint', {
              time: formatDateTime(chosenDeadline),
            })}
          </AppText>
        )}
      </PickerField>
      <Card isPadded={false}>
        <SwitchRow
          label={t('showAttendees')}
          description={t('showAttendeesHint')}
          value={!settings.isAttendeeListHidden}
          onValueChange={(isShown) => updateSettings({ isAttendeeListHidden: !isShown })}
        />
      </Card>
    </>
  );
}
