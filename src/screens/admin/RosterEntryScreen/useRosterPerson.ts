import {
  useRoster,
  useRosterPersonLookup,
  type RosterResult,
} from '../../../hooks/admin/useRoster';
import type { RosterPerson } from '../../../types/RosterPerson';
import type { StackParamList } from '../../../types/routes';

export function useRosterPerson(params: StackParamList['RosterEntry']): RosterResult<RosterPerson> {
  const roster = useRoster();
  const getPerson = useRosterPersonLookup();
  const entry = roster.value?.find(({ id, memberId }) =>
    'entryId' in params ? id === params.entryId : memberId === params.memberId,
  );
  return { ...roster, isLoading: roster.isStale && !entry, value: entry && getPerson(entry) };
}
