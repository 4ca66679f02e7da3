import {
  formatEmail,
  toIsoDate,
  type RosterEntryKey,
  type RosterListEntry,
} from '@clubroom/domain';
import { useCallback } from 'react';
import { rosterApi } from '../../api/roster.api';
import type { RosterPerson } from '../../types/RosterPerson';
import { hasProfile } from '../members/memberSummaries';
import { useMemberLookup } from '../members/useMemberLookup';
import { useShareCsv } from '../sharing/useShareCsv';
import { toAsyncResult } from '../toAsyncResult';
import { useIsOnline } from '../useIsOnline';
import { getVisibleError, type Subscription } from '../useSubscription';

/** Opening the list reloads an older roster, to show sign-ins and other admins' changes. */
const MAX_ROSTER_AGE_SECONDS = 120;

export function useRoster(): Subscription<RosterListEntry[]> {
  const isOnline = useIsOnline();
  const result = toAsyncResult(
    rosterApi.useListRosterEntriesQuery(undefined, {
      refetchOnMountOrArgChange: MAX_ROSTER_AGE_SECONDS,
    }),
  );
  return { ...result, error: getVisibleError(result, isOnline) };
}

/** Reads the entry from the server each time a screen opens. A loaded roster's copy shows meanwhile. */
export function useRosterEntry(key: RosterEntryKey): Subscription<RosterListEntry | null> {
  const isOnline = useIsOnline();
  const { data: roster } = rosterApi.endpoints.listRosterEntries.useQueryState(undefined);
  const query = rosterApi.useGetRosterEntryQuery(key, { refetchOnMountOrArgChange: true });
  const listedEntry = roster?.find(({ id, memberId }) =>
    'entryId' in key ? id === key.entryId : memberId === key.memberId,
  );
  const { currentData = listedEntry } = query;
  const result = toAsyncResult({ ...query, currentData });
  return { ...result, error: getVisibleError(result, isOnline) };
}

/** Returns a function that joins an entry with the directory. It changes when the directory does. */
export function useRosterPersonLookup(): (entry: RosterListEntry) => RosterPerson {
  const getMember = useMemberLookup();
  return useCallback(
    (entry) => {
      const member = entry.memberId === null ? null : getMember(entry.memberId);
      const profile = member && hasProfile(member) ? member : null;
      const email = formatEmail(entry.email);
      return { ...entry, email, profile, label: entry.name ?? profile?.displayName ?? email };
    },
    [getMember],
  );
}

export function useRosterPerson(key: RosterEntryKey): Subscription<RosterPerson | null> {
  const entry = useRosterEntry(key);
  const getPerson = useRosterPersonLookup();
  return { ...entry, value: entry.value && getPerson(entry.value) };
}

export function useRosterExport(): { exportRoster: () => void; isExporting: boolean } {
  const shareCsv = useShareCsv();
  const [requestExport, { isLoading }] = rosterApi.useExportRosterMutation();
  return {
    isExporting: isLoading,
    exportRoster: () => {
      const fileName = `members-${toIsoDate(Date.now())}.csv`;
      void shareCsv(fileName, requestExport({}).unwrap());
    },
  };
}
