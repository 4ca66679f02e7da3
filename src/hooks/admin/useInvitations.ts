import {
  getMailingPercent,
  isMailingFinished,
  type InvitationSummary,
  type AdminMailing,
  type RosterListEntry,
} from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useEffect } from 'react';
import { invitationsApi } from '../../api/invitations.api';
import { toAsyncResult } from '../toAsyncResult';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { getVisibleError, useSubscription, type Subscription } from '../useSubscription';

/** The summary is counted again each time a mailing has advanced by this much. */
const RECOUNT_STEP_PERCENT = 10;

/** Returns an admin's newest mailing and the unfinished ones, newest first. */
export function useCurrentMailings(): Subscription<AdminMailing[]> {
  const result = useSubscription(invitationsApi.endpoints.listRecentMailings, undefined);
  const mailings = result.value && sortBy(result.value, ['createdAt']).reverse();
  const newestMailing = mailings?.find(({ actorId }) => actorId !== null);
  return {
    ...result,
    value: mailings?.filter((mailing) => mailing === newestMailing || !isMailingFinished(mailing)),
  };
}

/** Reloads when the screen becomes visible, and keeps the previous value meanwhile. */
export function useInvitationSummary(): Subscription<InvitationSummary> {
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  // The mailings' arrival changes the key, so an earlier request would be repeated.
  const { value: mailings = [], isLoading: isSkipped } = useCurrentMailings();
  const progressKey = mailings
    .map((mailing) => [
      mailing.id,
      mailing.isListed,
      Math.floor(getMailingPercent(mailing) / RECOUNT_STEP_PERCENT),
    ])
    .join();
  const { data, refetch, ...query } = invitationsApi.useGetInvitationSummaryQuery(progressKey, {
    refetchOnMountOrArgChange: true,
    skip: isSkipped,
  });
  useEffect(() => {
    if (isOnline && isVisible && !isSkipped) void refetch();
  }, [isOnline, isVisible, isSkipped, refetch]);
  const isFetching = query.isFetching || isSkipped;
  const result = toAsyncResult({ ...query, refetch, isFetching, currentData: data });
  return { ...result, error: getVisibleError(result, isOnline) };
}

/** Reloads when `refusedCount` changes. */
export function useRefusedEntries(refusedCount: number): Subscription<RosterListEntry[]> {
  const { data, ...query } = invitationsApi.useListRefusedEntriesQuery(refusedCount, {
    skip: refusedCount === 0,
  });
  const entries = refusedCount === 0 ? [] : data;
  return toAsyncResult({ ...query, currentData: entries && sortBy(entries, ['email']) });
}
