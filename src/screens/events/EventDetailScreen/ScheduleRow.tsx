import type { OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/common/AppText';
import { EventDateTile } from '../../../components/events/EventDateTile';
import { formatEventPeriod } from '../../../utils/events/formatEventTime';
import { formatSeries } from '../../../utils/events/formatRecurrence';
import { AddToCalendarButton } from './AddToCalendarButton';
import { DetailRow } from './DetailRow';

interface ScheduleRowProps {
  event: OrganizationEvent;
  isOpen: boolean;
}

export function ScheduleRow({ event, isOpen }: ScheduleRowProps): ReactElement {
  const { dates, times, zonedTimes } = formatEventPeriod(event);
  return (
    <DetailRow leading={<EventDateTile event={event} isMuted={!isOpen} />} title={dates}>
      <AppText>{times}</AppText>
      {zonedTimes !== null && (
        <AppText variant="small" color="textSecondary">
          {zonedTimes}
        </AppText>
      )}
      {event.series && (
        <AppText variant="small" color="textSecondary">
          {formatSeries(event.series)}
        </AppText>
      )}
      {isOpen && <AddToCalendarButton event={event} />}
    </DetailRow>
  );
}
