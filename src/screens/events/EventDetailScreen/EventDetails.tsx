import { getEventPhase, isEventOpen, type OrganizationEvent } from '@clubroom/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calendarApi } from '../../../api/calendar.api';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { LinkedText } from '../../../components/common/LinkedText';
import { Notice } from '../../../components/common/Notice';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useMemberId } from '../../../hooks/useAccount';
import { useNow } from '../../../hooks/useNow';
import { AddToCalendarButton } from './AddToCalendarButton';
import { EventSummary } from './EventSummary';
import { RsvpSection } from './RsvpSection';
import { useStyles } from './styles';

/** Updates the calendar entry of `event`. A notification can open it without a new launch. */
function useCalendarEntrySync(event: OrganizationEvent): void {
  const memberId = useMemberId();
  const [syncCalendarEntry] = calendarApi.useSyncCalendarEntryMutation();
  useEffect(() => {
    void syncCalendarEntry({ memberId, event });
  }, [syncCalendarEntry, memberId, event]);
}

export function EventDetails({ event }: { event: OrganizationEvent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = getEventPhase(event, useNow());
  useCalendarEntrySync(event);
  return (
    <FormScrollView>
      {phase === 'cancelled' && (
        <Notice message={t('events.detail.cancelled')} icon="close-circle-outline" tint="red" />
      )}
      <Card style={styles.summary}>
        <EventSummary event={event} phase={phase} />
        {isEventOpen(phase) && <AddToCalendarButton event={event} />}
      </Card>
      <RsvpSection event={event} isOpen={isEventOpen(phase)} />
      {event.description !== '' && (
        <View style={styles.section}>
          <SectionHeading title={t('events.detail.about')} isPadded={false} />
          <Card>
            <LinkedText text={event.description} shouldLinkEmails selectable />
          </Card>
        </View>
      )}
    </FormScrollView>
  );
}
