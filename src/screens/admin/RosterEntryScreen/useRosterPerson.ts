import { useRoster, useRosterPersonLookup } from '../../../hooks/admin/useRoster';
import type { Subscription } from '../../../hooks/useSubscription';
import type { StackParamList } from '../../../types/navigation';
import type { RosterPerson } from '../../../types/RosterPerson';

export function useRosterPerson(params: StackParamList['RosterEntry']): Subscription<RosterPerson> {
  const roster = useRoster();
  const getPerson = useRosterPersonLookup();
  const entry = roster.value?.find(({ id, memberId }) =>
    'entryId' in params ? id === params.entryId : memberId === params.memberId,
  );
  return { ...roster, isLoading: roster.isStale && !entry, value: entry && getPerson(entry) };
}
