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

function isConfirmed(post: Post, confirmations: { postId: string }[]): boolean {
  return confirmations.some(({ postId }) => postId === post.id);
}

/** Returns a function that gives the member's state for one of `notices`. It changes when a state does. */
export function useNoticeState(notices: Post[]): (post: Post) => NoticeState {
  const { id, joinedAt } = useMemberSummary(useMemberId());
  const nowMs = useNow(HOUR_MS);
  const endpoint = noticesApi.endpoints.listOwnConfirmations;
  const storedConfirmations = useSubscription(endpoint, undefined, { isCacheOnly: true }).value;
  // A confirmation is final, so only a missing one needs the server.
  const needsServer = notices.some(
    (post) =>
      storedConfirmations === undefined ||
      (!isConfirmed(post, storedConfirmations) &&
        isConfirmationRequested(post, { id, joinedAt }, nowMs)),
  );
  useSubscription(endpoint, needsServer ? undefined : skipToken);
  const pendingConfirmations = useAppSelector((state) =>
    selectPendingPayloads(state, 'confirmNotice'),
  );
  return useCallback(
    (post) => {
      if (storedConfirmations === undefined) return null;
      if (isConfirmed(post, [...storedConfirmations, ...pendingConfirmations])) return 'confirmed';
      return isConfirmationRequested(post, { id, joinedAt }, nowMs) ? 'unconfirmed' : null;
    },
    [storedConfirmations, pendingConfirmations, id, joinedAt, nowMs],
  );
}
