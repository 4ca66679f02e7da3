import type { PausedMember } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { moderationApi } from '../../api/moderation.api';
import { toAsyncResult } from '../toAsyncResult';
import type { Subscription } from '../useSubscription';

/** For a moderator of `groupId`; null reads nothing. Includes those who left during their pause. */
export function usePausedMembers(groupId: string | null): Subscription<PausedMember[]> {
  return toAsyncResult(
    moderationApi.useListPausedMembersQuery(groupId === null ? skipToken : { groupId }),
  );
}
