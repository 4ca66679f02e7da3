import { HOUR_MS, isConfirmationRequested, type Post } from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';
import { noticesApi } from '../../api/notices.api';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { useMemberSummary } from '../members/useMemberSummary';
import { useMemberId } from '../useAccount';
import { useAppSelector } from '../useAppStore';
import { useNow } from '../useNow';
import { useSubscription } from '../useSubscription';

/** Null if a post needs no confirmation, and until the member's confirmations have loaded. */
type NoticeState = 'unconfirmed' | 'confirmed' | null;

/** Returns a function that gives the member's state for a post. It changes when a state does. */
export function useNoticeState(isEnabled = true): (post: Post) => NoticeState {
  const { id, joinedAt } = useMemberSummary(useMemberId());
  const nowMs = useNow(HOUR_MS);
  const storedConfirmations = useSubscription(
    noticesApi.endpoints.listOwnConfirmations,
    isEnabled ? undefined : skipToken,
  ).value;
  const pendingConfirmations = useAppSelector((state) =>
    selectPendingPayloads(state, 'confirmNotice'),
  );
  return useCallback(
    (post) => {
      if (!post.isOfficialNotice || storedConfirmations === undefined) return null;
      if (
        [...storedConfirmations, ...pendingConfirmations].some(({ postId }) => postId === post.id)
      )
        return 'confirmed';
      return isConfirmationRequested(post, { id, joinedAt }, nowMs) ? 'unconfirmed' : null;
    },
    [storedConfirmations, pendingConfirmations, id, joinedAt, nowMs],
  );
}
