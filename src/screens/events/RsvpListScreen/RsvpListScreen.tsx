import {
  canManageEvent,
  canSeeAttendees,
  toIsoDate,
  type OrganizationEvent,
} from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rsvpsApi } from '../../../api/rsvps.api';
import { EmptyState } from '../../../components/common/EmptyState';
import type { IconAction } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { EventContent } from '../../../components/events/EventContent';
import { useEvent } from '../../../hooks/events/useEvent';
import { useShareCsv } from '../../../hooks/sharing/useShareCsv';
import { useAccount } from '../../../hooks/useAccount';
import type { ScreenProps } from '../../../types/navigation';
import { OrganizerBar } from './OrganizerBar';
import { RsvpList } from './RsvpList';
import { useCheckIns } from './useCheckIns';

function useExportActions(event: OrganizationEvent | null): IconAction[] {
  const { t } = useTranslation();
  const shareCsv = useShareCsv();
  const [exportRsvps, { isLoading }] = rsvpsApi.useExportRsvpsMutation();
  if (event === null) return [];
  const fileName = `answers-${toIsoDate(event.startsAt)}.csv`;
  return [
    {
      icon: 'download-outline',
      label: t('rsvps.list.export'),
      disabled: isLoading,
      requiresConnection: true,
      onPress: () => shareCsv(fileName, exportRsvps({ eventId: event.id }).unwrap()),
    },
  ];
}

export function RsvpListScreen({ route }: ScreenProps<{ eventId: string }>): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'rsvps.list' });
  const { eventId } = route.params;
  const account = useAccount();
  const event = useEvent(eventId).value;
  const managedEvent = event && canManageEvent(account, event) ? event : null;
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  const checkIns = useCheckIns(isCheckingIn ? managedEvent : null);

  return (
    <Screen
      title={t(managedEvent ? 'organizerTitle' : 'title')}
      subtitle={event?.title}
      background="surface"
      actions={useExportActions(managedEvent)}
      footer={
        managedEvent && (
          <OrganizerBar
            eventId={eventId}
            checkIns={checkIns}
            onToggleCheckIn={() => setIsCheckingIn(!isCheckingIn)}
          />
        )
      }
    >
      <EventContent eventId={eventId}>
        {(loadedEvent) =>
          canSeeAttendees(account, loadedEvent) ? (
            <RsvpList event={loadedEvent} checkIns={checkIns} />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              title={t('hiddenTitle')}
              message={t('hiddenMessage')}
            />
          )
        }
      </EventContent>
    </Screen>
  );
}
