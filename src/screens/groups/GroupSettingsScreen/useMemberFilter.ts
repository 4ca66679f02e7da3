import type { GroupRole } from '@clubroom/domain';
import { useMemo, useState } from 'react';
import type { MemberListFilter } from '../../../hooks/groups/useGroupMemberList';
import { useMemberSearch } from '../../../hooks/members/useMemberSearch';

export const MEMBER_STATES = ['paused', 'inactive', 'banned'] as const;

interface MemberCriteria {
  role?: GroupRole;
  state?: (typeof MEMBER_STATES)[number];
}

interface MemberFilter {
  criteria: MemberCriteria;
  setCriteria: (criteria: MemberCriteria) => void;
  listFilter: MemberListFilter;
}

/** A membership records neither a pause nor a suspension, so those states filter by member id. */
export function useMemberFilter(pausedIds: string[]): MemberFilter {
  const [criteria, setCriteria] = useState<MemberCriteria>({});
  const { role, state } = criteria;
  const directory = useMemberSearch('', {
    shouldIncludeInactive: true,
    shouldIncludeUnlisted: true,
  });
  const inactiveIds = useMemo(
    () => directory.filter(({ status }) => status === 'inactive').map(({ id }) => id),
    [directory],
  );
  const filtersByState: Record<(typeof MEMBER_STATES)[number], MemberListFilter> = {
    paused: { memberIds: pausedIds },
    inactive: { memberIds: inactiveIds },
    banned: { status: 'banned' },
  };
  return {
    criteria,
    setCriteria,
    listFilter: role || state ? { role, ...(state && filtersByState[state]) } : { status: 'any' },
  };
}
