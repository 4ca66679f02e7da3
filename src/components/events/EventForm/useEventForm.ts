import { eventFieldsSchema, type EventFields } from '@clubroom/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../api/events.api';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useServices } from '../../../hooks/useServices';
import { showToast } from '../../../utils/toast';

export interface EventFormOptions {
  /** Null creates an event. */
  eventId: string | null;
  initialFields: EventFields;
}

interface EventFormState {
  form: UseFormReturn<EventFields>;
  submitForm: () => Promise<void>;
  isSaving: boolean;
  error: unknown;
}

export function useEventForm({ eventId, initialFields }: EventFormOptions): EventFormState {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [newEventId] = useState(useServices().generateId);
  const [saveEvent, { error: saveError, isLoading: isSaving }] = eventsApi.useSaveEventMutation();
  const form = useForm<EventFields>({
    resolver: zodResolver(eventFieldsSchema),
    defaultValues: initialFields,
    // Untouched fields follow the stored event, so saving cannot undo another admin's change.
    values: eventId === null ? undefined : initialFields,
    resetOptions: { keepDirty: true, keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitted } = form.formState;
  const allowLeaving = useDiscardPrompt(isDirty);

  const submitForm = form.handleSubmit(async (fields) => {
    const { error } = await saveEvent({ eventId: eventId ?? newEventId, fields });
    if (error) return;
    allowLeaving();
    showToast(t(eventId === null ? 'events.form.published' : 'events.form.saved'));
    if (eventId === null) navigation.replace('EventDetail', { eventId: newEventId });
    else navigation.goBack();
  });

  // An invalid field can be scrolled out of view when the button is pressed.
  const hasInvalidField = isSubmitted && Object.keys(errors).length > 0;
  return {
    form,
    submitForm,
    isSaving,
    error: hasInvalidField ? { code: 'invalid_input' } : saveError,
  };
}
