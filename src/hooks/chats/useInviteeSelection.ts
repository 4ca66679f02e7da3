import { difference } from 'es-toolkit/array/difference';
import { useState } from 'react';
import { showErrorToast } from '../../utils/toast';
import { useDiscardPrompt } from '../useDiscardPrompt';

interface InviteeSelection {
  selectedIds: string[];
  /** Those whom the server refused at the last attempt. They are no longer selected. */
  refusedIds: string[];
  selectMembers: (memberIds: string[]) => void;
  /** Applies the response. Returns true if `refusedMemberIds` is empty, so that the screen may close. */
  applyResult: (result: { refusedMemberIds: string[] }) => boolean;
}

/** Holds the choice of up to `maxCount` members to add to a multi-person chat. */
export function useInviteeSelection(maxCount: number): InviteeSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [refusedIds, setRefusedIds] = useState<string[]>([]);
  const allowLeaving = useDiscardPrompt(selectedIds.length > 0);
  return {
    selectedIds,
    refusedIds,
    selectMembers: (memberIds) => {
      const isOverLimit = memberIds.length > Math.max(maxCount, selectedIds.length);
      if (isOverLimit) showErrorToast({ code: 'too_many_participants' });
      else setSelectedIds(memberIds);
    },
    applyResult: ({ refusedMemberIds }) => {
      const isAccepted = refusedMemberIds.length === 0;
      setRefusedIds(refusedMemberIds);
      setSelectedIds((memberIds) => difference(memberIds, refusedMemberIds));
      if (isAccepted) allowLeaving();
      return isAccepted;
    },
  };
}
