import type { OrganizationEvent } from '@clubroom/domain';
import { useEffect } from 'react';
import { calendarApi } from '../../../api/calendar.api';
import { useMemberId } from '../../../hooks/useAccount';

/** Updates the calendar entry of `event`. A notification can open it without a new launch. */
export function useCalendarEntrySync(event: OrganizationEvent): void {
  const memberId = useMemberId();
  const [syncCalendarEntry] = calendarApi.useSyncCalendarEntryMutation();
  useEffect(() => {
    void syncCalendarEntry({ memberId, event });
  }, [syncCalendarEntry, memberId, event]);
}
