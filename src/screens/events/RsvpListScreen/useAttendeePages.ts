import {
  canManageEvent,
  getRsvpState,
  type DirectoryEntry,
  type OrganizationEvent,
  type RsvpState,
} from '@clubroom/domain';
import { useMemo, useState } from 'react';
import { MAX_QUERY_LIMIT } from '../../../api/core/documents';
import { rsvpsApi, type Attendee } from '../../../api/rsvps.api';
import { hasSeat, useFirstAttendees } from '../../../hooks/rsvps/useFirstAttendees';
import { useCandidateSearch } from '../../../hooks/search/useCandidateSearch';
import { useAccount } from '../../../hooks/useAccount';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLastDefined } from '../../../hooks/useLastDefined';
import type { Subscription } from '../../../hooks/useSubscription';

const FIRST_PAGE_SIZE = 50;

interface AttendeePages extends Subscription<ReadonlyMap<string, RsvpState>> {
  /** True if `value` holds every `going` RSVP that the member may see. */
  isComplete: boolean;
  /** Of the whole event, without those on the waitlist. */
  guestCount: number;
  hasMore: boolean;
  loadMore: () => void;
}

function getAttendeeState(event: OrganizationEvent, attendee: Attendee): RsvpState {
  return 'seatCount' in attendee
    ? getRsvpState(event, { status: 'going', guestCount: attendee.requestedCount - 1 }, attendee)
    : getRsvpState(event, attendee, null);
}

/**
 * Follows those who are going, by member id. Each page doubles the listener's limit. During a search,
 * it adds the attendees among `matches` that no page holds yet.
 */
export function useAttendeePages(
  event: OrganizationEvent,
  isEnabled: boolean,
  matches: DirectoryEntry[] | null,
): AttendeePages {
  const { id: eventId, updatedAt } = event;
  const hasCapacity = event.rsvpSettings.capacity !== null;
  const occupancy = hasCapacity ? event.occupancy : null;
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
  const pages = useFirstAttendees(event, isEnabled ? maxCount : 0);
  const attendees = useLastDefined(pages.value);
  const isComplete = pages.value !== undefined && pages.value.length < maxCount;
  const hasMore =
    !isComplete &&
    (attendees?.filter(hasSeat).length ?? 0) < (occupancy?.seatedMemberCount ?? Infinity);

  const isServerSearch = isEnabled && hasMore && matches !== null;
  const matchIds = useMemo(() => matches && matches.map(({ id }) => id), [matches]);
  const { searchAttendees } = rsvpsApi.endpoints;
  const search = useCandidateSearch(searchAttendees, isServerSearch ? matchIds : null, {
    eventId,
    hasCapacity,
    isOrganizer: canManageEvent(useAccount(), event),
    revision: String(updatedAt),
  });
  const searchResults = isServerSearch ? search.value : undefined;
  const value = useMemo(
    () =>
      attendees &&
      new Map(
        // The live pages come last, so that they override an older search result.
        [...(searchResults ?? []), ...attendees].map((attendee) => [
          attendee.memberId,
          getAttendeeState(event, attendee),
        ]),
      ),
    [event, attendees, searchResults],
  );

  const isOnline = useIsOnline();
  const { data: guestCount = 0 } = rsvpsApi.useCountGuestsQuery(
    { eventId, eventUpdatedAt: updatedAt },
    { skip: !isEnabled || hasCapacity || !isOnline },
  );

  return {
    ...pages,
    hasMore: hasMore && maxCount < MAX_QUERY_LIMIT,
    loadMore: () => {
      if (hasMore && pages.value) setMaxCount(Math.min(2 * maxCount, MAX_QUERY_LIMIT));
    },
    ...(isServerSearch && attendees && search),
    value,
    isComplete,
    guestCount: occupancy ? occupancy.seatCount - occupancy.seatedMemberCount : guestCount,
  };
}
