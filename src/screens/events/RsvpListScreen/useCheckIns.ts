import type { OrganizationEvent } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { omit } from 'es-toolkit/object/omit';
import { useState } from 'react';
import { rsvpsApi } from '../../../api/rsvps.api';
import { useSubscription, type Subscription } from '../../../hooks/useSubscription';
import { showErrorToast } from '../../../utils/toast';

export interface CheckIns extends Pick<Subscription<unknown>, 'error' | 'retry'> {
  /** Includes the changes that the listener has yet to confirm. */
  memberIds: ReadonlySet<string>;
  toggleMember: (memberId: string) => void;
}

/** Follows who attended `event`; null reads nothing. */
export function useCheckIns(event: OrganizationEvent | null): CheckIns | null {
  const {
    value = [],
    error,
    retry,
  } = useSubscription(
    rsvpsApi.endpoints.listCheckIns,
    event ? { eventId: event.id, groupId: event.groupId } : skipToken,
  );
  const [setCheckIn] = rsvpsApi.useSetCheckInMutation();
  const [pendingChanges, setPendingChanges] = useState<Record<string, boolean>>({});
  if (event === null) return null;

  const storedIds = value.map(({ memberId }) => memberId);
  const pendingIds = Object.keys(pendingChanges);
  const confirmedIds = pendingIds.filter((id) => pendingChanges[id] === storedIds.includes(id));
  if (confirmedIds.length > 0) setPendingChanges(omit(pendingChanges, confirmedIds));
  const memberIds = new Set(
    [...storedIds, ...pendingIds].filter((id) => pendingChanges[id] ?? true),
  );

  const toggleMember = (memberId: string): void => {
    // Two calls for one member could arrive out of order.
    if (memberId in pendingChanges) return;
    const isCheckedIn = !memberIds.has(memberId);
    setPendingChanges((changes) => ({ ...changes, [memberId]: isCheckedIn }));
    setCheckIn({ eventId: event.id, memberId, isCheckedIn })
      .unwrap()
      .catch((saveError: unknown) => {
        setPendingChanges((changes) => omit(changes, [memberId]));
        showErrorToast(saveError);
      });
  };
  return { memberIds, toggleMember, error, retry };
}
