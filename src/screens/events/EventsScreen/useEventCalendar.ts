import { groupEventsByDate, toIsoDate, toIsoMonth, type OrganizationEvent } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { useState } from 'react';
import {
  eventsApi,
  MAX_UPCOMING_EVENT_COUNT,
  PREFETCHED_EVENT_COUNT,
} from '../../../api/events.api';
import { useSubscription, type Subscription } from '../../../hooks/useSubscription';

export interface EventCalendar {
  month: string;
  currentMonth: string;
  showMonth: (month: string) => void;
  selectedDate: string | null;
  /** Selecting the selected date clears the selection. */
  toggleDate: (date: string) => void;
  /** Cancelled events are listed but not counted. */
  eventCountsByDate: Record<string, number>;
  /** The events of `selectedDate`, or else the upcoming ones, by start. */
  list: Subscription<OrganizationEvent[]>;
  hasLaterEvents: boolean;
}

export function useEventCalendar(nowMs: number): EventCalendar {
  const today = toIsoDate(nowMs);
  const currentMonth = toIsoMonth(today);
  const [month, setMonth] = useState(currentMonth);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const upcomingEvents = useSubscription(eventsApi.endpoints.getUpcomingEvents, undefined);
  const monthEvents = useSubscription(eventsApi.endpoints.getMonthEvents, { month });

  // The upcoming events also cover later months that are still loading or were never cached.
  const knownEvents = unionBy(upcomingEvents.value ?? [], monthEvents.value ?? [], ({ id }) => id);
  const eventsByDate = groupEventsByDate(knownEvents, month);
  // A cached list may have been written by the prefetch, whose limit is lower.
  const maxEventCount = upcomingEvents.isStale ? PREFETCHED_EVENT_COUNT : MAX_UPCOMING_EVENT_COUNT;
  const isTruncated = (upcomingEvents.value?.length ?? 0) >= maxEventCount;
  const lastEvent = isTruncated ? upcomingEvents.value?.at(-1) : undefined;
  const isInUpcomingRange = (date: string): boolean =>
    date >= today && (lastEvent === undefined || date < toIsoDate(lastEvent.startsAt));
  const source =
    selectedDate === null || isInUpcomingRange(selectedDate) ? upcomingEvents : monthEvents;
  const listedEvents =
    selectedDate === null
      ? upcomingEvents.value?.filter(({ endsAt }) => endsAt > nowMs)
      : eventsByDate[selectedDate];

  return {
    month,
    currentMonth,
    showMonth: (nextMonth) => {
      setMonth(nextMonth);
      setSelectedDate(null);
    },
    selectedDate,
    toggleDate: (date) => setSelectedDate(date === selectedDate ? null : date),
    eventCountsByDate: mapValues(
      eventsByDate,
      (events) => events.filter(({ cancelledAt }) => cancelledAt === null).length,
    ),
    list: { ...source, value: listedEvents && sortBy(listedEvents, ['startsAt']) },
    hasLaterEvents: selectedDate === null && isTruncated,
  };
}
