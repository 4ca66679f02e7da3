import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common/Screen';
import { EventContent } from '../../../components/events/EventContent';
import { EventCover } from '../../../components/events/EventCover';
import { useEvent } from '../../../hooks/events/useEvent';
import type { ScreenProps } from '../../../types/navigation';
import { EventDetails } from './EventDetails';
import { EventSummary } from './EventSummary';
import { RsvpBar } from './rsvp/RsvpBar';
import { useEventActions } from './useEventActions';

export function EventDetailScreen({ route }: ScreenProps<{ eventId: string }>): ReactElement {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const event = useEvent(eventId).value ?? undefined;
  return (
    <Screen
      title={event?.title ?? t('events.detail.title')}
      actions={useEventActions(eventId)}
      background="surface"
      footer={event && <RsvpBar event={event} />}
      cover={
        event && {
          picture: <EventCover event={event} isFullSize />,
          renderSummary: (isCollapsed) => <EventSummary event={event} isCollapsed={isCollapsed} />,
        }
      }
    >
      <EventContent eventId={eventId}>
        {(loadedEvent) => <EventDetails event={loadedEvent} />}
      </EventContent>
    </Screen>
  );
}
