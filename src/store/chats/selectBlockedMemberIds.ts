import { createSelector } from '@reduxjs/toolkit';
import { blocksApi } from '../../api/blocks.api';
import type { RootState } from '../../reducers';
import { createLiveSelector } from '../liveQueries';

const selectBlocks = createLiveSelector(blocksApi.endpoints.getBlocks);

export const selectBlockedMemberIds = createSelector(
  [(state: RootState) => selectBlocks(state).value],
  (blocks): ReadonlySet<string> => new Set(blocks?.map(({ blockedMemberId }) => blockedMemberId)),
);
