import {
  canManageEvent,
  type DirectoryEntry,
  type OrganizationEvent,
  type RsvpState,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { countBy } from 'es-toolkit/array/countBy';
import { sortBy } from 'es-toolkit/array/sortBy';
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

const ORGANIZER_TABS = ['unanswered', 'maybe', 'no'] as const;
const SEARCH_OPTIONS = { shouldIncludeInactive: true, shouldIncludeUnlisted: true };

type TabKey = 'going' | 'waitlisted' | (typeof ORGANIZER_TABS)[number];

interface RsvpTabs {
  tabs: { key: TabKey; count: number | undefined }[];
  selectedKey: TabKey;
  selectTab: (key: TabKey) => void;
  states: ReadonlyMap<string, RsvpState> | undefined;
  /** Those of the selected tab who match the query. */
  members: Subscription<DirectoryEntry[]>;
  /** The `going` RSVPs that the event counts and the member cannot read. */
  privateCount: number;
  /** The guests of the `going` tab, without those on the waitlist. */
  guestCount: number;
}

export function useRsvpTabs(event: OrganizationEvent, query: string): RsvpTabs {
  const { groupId, rsvpSettings, rsvpCounts } = event;
  const isOrganizer = canManageEvent(useAccount(), event);
  const keys = compact<TabKey | false>([
    'going',
    rsvpSettings.capacity !== null && 'waitlisted',
    ...(isOrganizer ? ORGANIZER_TABS : []),
  ]);
  const [chosenKey, selectTab] = useState<TabKey>('going');
  const selectedKey = keys.includes(chosenKey) ? chosenKey : 'going';
  const rsvps = useRsvpStates(event);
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
  const matches = useMemberSearch(query, SEARCH_OPTIONS);
  const counts = useMemo(() => countBy(allMembers, getTabKey), [allMembers, getTabKey]);
  const members = useMemo(() => {
    const tabMembers = matches.filter((member) => getTabKey(member) === selectedKey);
    return selectedKey === 'waitlisted'
      ? sortBy(tabMembers, [({ id }) => states?.get(id)?.waitlistPosition])
      : tabMembers;
  }, [matches, getTabKey, selectedKey, states]);

  const sources = needsMemberships
    ? combineSubscriptions({ rsvps, directory, memberships })
    : combineSubscriptions({ rsvps, directory });
  const isCounted = (key: TabKey): boolean =>
    !!states &&
    !!directory.value &&
    (key !== 'unanswered' || groupId === null || !!memberships.value);
  return {
    tabs: keys.map((key) => ({ key, count: isCounted(key) ? (counts[key] ?? 0) : undefined })),
    selectedKey,
    selectTab,
    states,
    members: { ...sources, value: sources.value && members },
    privateCount: isOrganizer || !states ? 0 : Math.max(0, rsvpCounts.going - states.size),
    guestCount: sumBy([...(states?.values() ?? [])], (state) =>
      state.status === 'going' ? state.guestCount - state.waitingGuestCount : 0,
    ),
  };
}
