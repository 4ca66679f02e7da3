import type { OrganizationEvent } from '@clubroom/domain';
import { eventsApi } from '../../api/events.api';
import type { RootState } from '../../reducers/index';
import { useMemberId } from '../useAccount';
import { useAppSelector } from '../useAppStore';
import { useIsOnline } from '../useIsOnline';
import { useSubscription, type Subscription } from '../useSubscription';

const { getEvent, getMonthEvents, getUpcomingEvents } = eventsApi.endpoints;

function selectListedEvent(state: RootState, memberId: string, eventId: string) {
  const monthArguments = eventsApi.util.selectCachedArgsForQuery(state, 'getMonthEvents');
  return [getUpcomingEvents.select({ memberId }), ...monthArguments.map(getMonthEvents.select)]
    .flatMap((selectList) => selectList(state).data?.value ?? [])
    .find(({ id }) => id === eventId);
}

/** Follows one event. Until the server confirms it, a newer copy in a loaded list replaces it. */
export function useEvent(eventId: string): Subscription<OrganizationEvent | null> {
  const memberId = useMemberId();
  const isOnline = useIsOnline();
  const result = useSubscription(getEvent, { memberId, eventId });
  const listedEvent = useAppSelector((state) =>
    result.isStale ? selectListedEvent(state, memberId, eventId) : undefined,
  );
  if (!listedEvent || listedEvent.updatedAt <= (result.value?.updatedAt ?? -1)) return result;
  return { ...result, value: listedEvent, isLoading: false, error: isOnline ? result.error : null };
}
