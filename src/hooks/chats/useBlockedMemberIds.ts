import { createSelector } from '@reduxjs/toolkit';
import { blocksApi } from '../../api/blocks.api';
import type { RootState } from '../../reducers';
import { createLiveSelector } from '../../store/liveQueries';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { useAppSelector } from '../useAppStore';

const selectBlocks = createLiveSelector(blocksApi.endpoints.getBlocks);

const selectBlockedMemberIds = createSelector(
  [
    (state: RootState) => selectBlocks(state).value,
    (state: RootState) => selectPendingPayloads(state, 'setMemberBlocked'),
  ],
  (blocks, pendingChanges): ReadonlySet<string> => {
    const memberIds = new Set(blocks?.map(({ blockedMemberId }) => blockedMemberId));
    for (const { blockedMemberId, isBlocked } of pendingChanges) {
      if (isBlocked) memberIds.add(blockedMemberId);
      else memberIds.delete(blockedMemberId);
    }
    return memberIds;
  },
);

export function useBlockedMemberIds(): ReadonlySet<string> {
  return useAppSelector(selectBlockedMemberIds);
}
