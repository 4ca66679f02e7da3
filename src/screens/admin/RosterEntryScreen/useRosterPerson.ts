import type { RosterEntryKey } from '@clubroom/domain';
import { useRosterEntry, useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import type { Subscription } from '../../../hooks/useSubscription';
import type { RosterPerson } from '../../../types/RosterPerson';

export function useRosterPerson(key: RosterEntryKey): Subscription<RosterPerson | null> {
  const entry = useRosterEntry(key);
  const getPerson = useRosterPersonLookup();
  return { ...entry, value: entry.value && getPerson(entry.value) };
}
