import { toEventFields, type SeriesScope } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { EventContent } from '../../../components/events/EventContent';
import { EventForm } from '../../../components/events/EventForm/EventForm';
import type { ScreenProps } from '../../../types/navigation';
import { createDuplicateEventFields } from '../../../utils/events/eventFormValues';

/** With `isDuplicate`, saving creates a new event. */
export function EditEventScreen({
  route,
}: ScreenProps<{ eventId: string; isDuplicate?: boolean; scope?: SeriesScope }>): ReactElement {
  const { t } = useTranslation();
  const { eventId, isDuplicate, scope } = route.params;
  return (
    <Screen title={t(isDuplicate ? 'events.form.createTitle' : 'events.detail.edit')}>
      <EventContent eventId={eventId}>
        {(event) =>
          isDuplicate ? (
            <EventForm
              eventId={null}
              groupId={event.groupId}
              templateId={eventId}
              initialFields={createDuplicateEventFields(event)}
            />
          ) : (
            <EventForm
              eventId={eventId}
              groupId={event.groupId}
              scope={scope}
              initialFields={toEventFields(event)}
            />
          )
        }
      </EventContent>
    </Screen>
  );
}
