import {
  eventFieldsSchema,
  toEventPeriod,
  type EventFields,
  type EventPeriod,
  type SeriesScope,
} from '@clubroom/domain';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../api/events.api';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useEditForm } from '../../../hooks/useEditForm';
import { useServices } from '../../../hooks/useServices';
import { formatZonedPeriod } from '../../../utils/events/formatEventTime';
import { showToast } from '../../../utils/toast';

export interface EventFormOptions {
  /** Null creates an event. */
  eventId: string | null;
  /** Null for an event of the organization. */
  groupId: string | null;
  /** The event that a new one duplicates. */
  templateId?: string;
  /** The post or message from whose poll a new one is created. */
  pollPath?: string;
  /** Set for an occurrence of a series. */
  scope?: SeriesScope;
  initialFields: EventFields;
}

interface EventFormState {
  form: UseFormReturn<EventFields>;
  submitForm: () => Promise<void>;
  isSaving: boolean;
  error: unknown;
}

export function useEventForm(
  { eventId, groupId, pollPath, scope = 'following', initialFields }: EventFormOptions,
  isUploading: boolean,
): EventFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [newEventId] = useState(useServices().generateId);
  const [newEventFields] = useState(initialFields);
  const isNew = eventId === null;
  const [saveEvent] = eventsApi.useSaveEventMutation();
  const { confirm } = useDialogs();

  /** Resolves to true unless `fields` newly start or end in the past and the admin declines that. */
  async function confirmPastDate(fields: EventFields, baseline: EventFields): Promise<boolean> {
    const [period, baselinePeriod] = [toEventPeriod(fields), toEventPeriod(baseline)];
    const isNewlyPast = (name: keyof EventPeriod): boolean =>
      period[name] <= Date.now() && (isNew || period[name] !== baselinePeriod[name]);
    if (!isNewlyPast('startsAt') && !isNewlyPast('endsAt')) return true;
    return confirm({
      title: t('events.form.pastDate.title'),
      message: t(`events.form.pastDate.${period.endsAt <= Date.now() ? 'ended' : 'started'}`, {
        time: formatZonedPeriod({ ...fields, ...period }),
      }),
      confirmLabel: t('events.form.pastDate.keep'),
      cancelLabel: t('events.form.pastDate.change'),
    });
  }

  const { form, isDirty, error, submit } = useEditForm({
    schema: eventFieldsSchema,
    storedValues: isNew ? newEventFields : initialFields,
    save: async (fields, baseline) => {
      if (!(await confirmPastDate(fields, baseline))) return null;
      const target = isNew ? { eventId: newEventId, groupId, pollPath } : { eventId, baseline };
      await saveEvent({ ...target, fields, scope }).unwrap();
      showToast(t(isNew ? 'events.form.published' : 'events.form.saved'));
      return fields;
    },
  });
  const { errors, isSubmitted, isSubmitting } = form.formState;
  const allowLeaving = useDiscardPrompt(isDirty || isUploading);

  function closeForm(): void {
    allowLeaving();
    if (isNew) navigation.replace('EventDetail', { eventId: newEventId });
    else navigation.goBack();
  }

  // An invalid field can be scrolled out of view when the button is pressed.
  const hasInvalidField = isSubmitted && Object.keys(errors).length > 0;
  return {
    form,
    submitForm: () => submit(closeForm),
    isSaving: isSubmitting,
    error: hasInvalidField ? { code: 'invalid_input' } : error,
  };
}
