import type { OrganizationEvent } from '@clubroom/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent } from '../../hooks/events/useEvent';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';

interface EventContentProps {
  eventId: string;
  children: (event: OrganizationEvent) => ReactNode;
}

/** Loads an event for a screen, with its loading, error and missing states. */
export function EventContent({ eventId, children }: EventContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AsyncContent
      result={useEvent(eventId)}
      skeleton={<Skeleton variant="cards" count={2} />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t('events.detail.missingTitle')}
          message={t('events.detail.missingMessage')}
        />
      }
    >
      {children}
    </AsyncContent>
  );
}
