import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { EventContent } from '../../../components/events/EventContent';
import type { ScreenProps } from '../../../types/navigation';
import { EventDetails } from './EventDetails';
import { useEventActions } from './useEventActions';

export function EventDetailScreen({ route }: ScreenProps<{ eventId: string }>): ReactElement {
  const { t } = useTranslation();
  const { eventId } = route.params;
  return (
    <Screen title={t('events.detail.title')} actions={useEventActions(eventId)}>
      <EventContent eventId={eventId}>{(event) => <EventDetails event={event} />}</EventContent>
    </Screen>
  );
}
