import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { EventForm } from '../../../components/events/EventForm/EventForm';
import type { ScreenProps } from '../../../types/navigation';
import { createDefaultEventFields } from '../../../utils/events/eventFormValues';

/** `date` (`YYYY-MM-DD`) presets the start. */
export function CreateEventScreen({ route }: ScreenProps<{ date: string | null }>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('events.form.createTitle')}>
      <EventForm eventId={null} initialFields={createDefaultEventFields(route.params.date)} />
    </Screen>
  );
}
