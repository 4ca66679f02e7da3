import {
  canManageEvent,
  type DirectoryEntry,
  type OrganizationEvent,
  type RsvpState,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { countBy } from 'es-toolkit/array/countBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useMemo, useState } from 'react';
import { MAX_QUERY_LIMIT } from '../../../api/core/documents';
import { combineSubscriptions } from '../../../hooks/combineSubscriptions';
import { useMemberships } from '../../../hooks/groups/useMemberships';
import { useDirectoryStatus } from '../../../hooks/members/useDirectoryStatus';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';
import { useRsvpStates } from '../../../hooks/rsvps/useRsvpStates';
import { useAccount } from '../../../hooks/useAccount';
import type { Subscription } from '../../../hooks/useSubscription';
import { useAttendeePages } from './useAttendeePages';

const ORGANIZER_TABS = ['unanswered', 'maybe', 'no'] as const;
const SEARCH_OPTIONS = { shouldIncludeInactive: true, shouldIncludeUnlisted: true };
/** An event with more RSVPs opens with a page of those who are going. */
const MAX_UNPAGINATED_RSVP_COUNT = 100;

type TabKey = 'going' | 'waitlisted' | (typeof ORGANIZER_TABS)[number];

interface RsvpTabs {
  tabs: { key: TabKey; count: number | undefined }[];
  selectedKey: TabKey;
  selectTab: (key: TabKey) => void;
  states: ReadonlyMap<string, RsvpState> | undefined;
  /** Those of the selected tab who match the query. */
  members: Subscription<DirectoryEntry[]>;
  hasMore: boolean;
  loadMore: (() => void) | undefined;
  /** The `going` RSVPs that the event counts and the member cannot read. */
  privateCount: number;
  /** The guests of the `going` tab, without those on the waitlist. */
  guestCount: number;
}

function getEventCounts({
  rsvpCounts,
  occupancy,
}: OrganizationEvent): Partial<Record<TabKey, number>> {
  const going = occupancy?.seatedMemberCount ?? rsvpCounts.going;
  return { ...rsvpCounts, going, waitlisted: Math.max(0, rsvpCounts.going - going) };
}

/** Another tab than `going`, or `isCheckingIn`, loads every RSVP. */
export function useRsvpTabs(
  event: OrganizationEvent,
  query: string,
  isCheckingIn: boolean,
): RsvpTabs {
  const { groupId, rsvpSettings, rsvpCounts } = event;
  const isOrganizer = canManageEvent(useAccount(), event);
  const keys = compact<TabKey | false>([
    'going',
    rsvpSettings.capacity !== null && 'waitlisted',
    ...(isOrganizer ? ORGANIZER_TABS : []),
  ]);
  const [chosenKey, selectTab] = useState<TabKey>('going');
  const selectedKey = keys.includes(chosenKey) ? chosenKey : 'going';
  const rsvpCount = isOrganizer ? sum(Object.values(rsvpCounts)) : rsvpCounts.going;
  const [isPaginated, setIsPaginated] = useState(rsvpCount > MAX_UNPAGINATED_RSVP_COUNT);
  if (isPaginated && (selectedKey !== 'going' || isCheckingIn)) setIsPaginated(false);

  const isSearching = query.trim() !== '';
  const matches = useMemberSearch(query, SEARCH_OPTIONS);
  const allRsvps = useRsvpStates(event, !isPaginated);
  const pages = useAttendeePages(event, isPaginated, isSearching ? matches : null);
  const rsvps = isPaginated ? pages : allRsvps;
  const directory = useDirectoryStatus();
  // The organization's members are on the device. A group's cost a read each, so they load with the tab.
  const needsMemberships = groupId !== null && selectedKey === 'unanswered';
  const memberships = useMemberships(
    needsMemberships ? { groupId, status: 'active' } : null,
    MAX_QUERY_LIMIT,
  );
  const states = rsvps.value;

  const getTabKey = useMemo(() => {
    const groupMemberIds = new Set(memberships.value?.map(({ memberId }) => memberId));
    return ({ id, status }: DirectoryEntry): string => {
      const isInvited = status === 'active' && (groupId === null || groupMemberIds.has(id));
      return states?.get(id)?.status ?? (isInvited ? 'unanswered' : 'uninvited');
    };
  }, [groupId, memberships.value, states]);
  const allMembers = useMemberSearch('', SEARCH_OPTIONS);
  const counts = useMemo(() => countBy(allMembers, getTabKey), [allMembers, getTabKey]);
  const members = useMemo(() => {
    const tabMembers = matches.filter((member) => getTabKey(member) === selectedKey);
    if (selectedKey === 'waitlisted')
      return sortBy(tabMembers, [({ id }) => states?.get(id)?.waitlistPosition]);
    if (!isPaginated || isSearching) return tabMembers;
    // In alphabetical order, each page would insert rows above the visible ones.
    const indexById = new Map([...(states?.keys() ?? [])].map((id, index) => [id, index]));
    return sortBy(tabMembers, [({ id }) => indexById.get(id)]);
  }, [matches, getTabKey, selectedKey, states, isPaginated, isSearching]);

  const sources = needsMemberships
    ? combineSubscriptions({ rsvps, directory, memberships })
    : combineSubscriptions({ rsvps, directory });
  const getCount = (key: TabKey): number | undefined => {
    if (isPaginated) return getEventCounts(event)[key];
    const hasInvitees = key !== 'unanswered' || groupId === null || !!memberships.value;
    return states && directory.value && hasInvitees ? (counts[key] ?? 0) : undefined;
  };
  const isComplete = !!states && (!isPaginated || pages.isComplete);
  return {
    tabs: keys.map((key) => ({ key, count: getCount(key) })),
    selectedKey,
    selectTab,
    states,
    members: {
      ...sources,
      isLoading: sources.isLoading || rsvps.isLoading,
      value: sources.value && members,
    },
    hasMore: isPaginated && pages.hasMore,
    loadMore: isPaginated ? pages.loadMore : undefined,
    privateCount: isComplete && !isOrganizer ? Math.max(0, rsvpCounts.going - states.size) : 0,
    guestCount: isPaginated
      ? pages.guestCount
      : sumBy([...(states?.values() ?? [])], (state) =>
          state.status === 'going' ? state.guestCount - state.waitingGuestCount : 0,
        ),
  };
}
