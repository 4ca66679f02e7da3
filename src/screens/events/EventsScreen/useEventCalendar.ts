import {
  canSeeEvent,
  groupEventsByDate,
  toIsoDate,
  toIsoMonth,
  type OrganizationEvent,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { sortBy } from 'es-toolkit/array/sortBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import { useState } from 'react';
import { eventsApi, type EventFilter } from '../../../api/events.api';
import { useUpcomingEvents } from '../../../hooks/events/useUpcomingEvents';
import { useAccount } from '../../../hooks/useAccount';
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
  filter: EventFilter;
  setFilter: (filter: EventFilter) => void;
  /** The events of `selectedDate`, or else the upcoming ones, by start. */
  list: Subscription<OrganizationEvent[]>;
  hasLaterEvents: boolean;
}

export function useEventCalendar(nowMs: number): EventCalendar {
  const account = useAccount();
  const today = toIsoDate(nowMs);
  const currentMonth = toIsoMonth(today);
  const [month, setMonth] = useState(currentMonth);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [selectedFilter, setFilter] = useState<EventFilter>();
  // A filter ends with the membership of its group.
  const filter =
    selectedFilter && canSeeEvent(account, selectedFilter, null) ? selectedFilter : undefined;
  const upcomingEvents = useUpcomingEvents(filter, nowMs);
  const { loadedEvents, boundaryEvent } = upcomingEvents;
  const isMonthInUpcomingRange = month > currentMonth && boundaryEvent === undefined;
  const monthEvents = useSubscription(
    eventsApi.endpoints.getMonthEvents,
    isMonthInUpcomingRange ? skipToken : { month },
  );

  // The upcoming events also cover later months that are still loading or were never cached.
  const knownEvents = unionBy(loadedEvents, monthEvents.value ?? [], ({ id }) => id).filter(
    ({ groupId }) => !filter || groupId === filter.groupId,
  );
  const eventsByDate = groupEventsByDate(sortBy(knownEvents, ['startsAt']), month);

  function getDayList(date: string): EventCalendar['list'] {
    const isInUpcomingRange =
      date >= today && (!boundaryEvent || date < toIsoDate(boundaryEvent.startsAt));
    const source = isInUpcomingRange ? upcomingEvents : monthEvents;
    return { ...source, value: eventsByDate[date] };
  }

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
    filter,
    setFilter,
    list: selectedDate === null ? upcomingEvents : getDayList(selectedDate),
    hasLaterEvents: selectedDate === null && boundaryEvent !== undefined,
  };
}
