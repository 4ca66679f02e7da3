import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { blocksApi } from '../../api/blocks.api';
import type { RootState } from '../../reducers';

const createBlockedIdSelector = lruMemoize((memberId: string) => {
  const selectResult = blocksApi.endpoints.getBlocks.select({ memberId });
  return createSelector(
    [(state: RootState) => selectResult(state).data?.value],
    (blocks): ReadonlySet<string> => new Set(blocks?.map(({ blockedMemberId }) => blockedMemberId)),
  );
});

/** Needs no subscription: the session holds one to `getBlocks`. */
export function selectBlockedMemberIds(state: RootState, memberId: string): ReadonlySet<string> {
  return createBlockedIdSelector(memberId)(state);
}
