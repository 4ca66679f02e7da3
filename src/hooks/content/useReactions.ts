import {
  collections,
  type Comment,
  type Message,
  type Post,
  type Reaction,
  type ReactionEmoji,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';
import { reactionsApi } from '../../api/reactions.api';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { useEnqueueOperation } from '../outbox/useEnqueueOperation';
import { useAppSelector } from '../useAppStore';
import { useIsOnline } from '../useIsOnline';
import { useLastDefined } from '../useLastDefined';
import { usePageLoader } from '../usePageLoader';
import { useServices } from '../useServices';
import { useSubscription, type Subscription } from '../useSubscription';

export type ReactableContent = Post | Comment | Message;

/** Sets the member's reaction to `emoji`, or removes it if `emoji` equals `ownEmoji`. */
export type ToggleReaction = (
  content: ReactableContent,
  emoji: ReactionEmoji,
  ownEmoji: ReactionEmoji | null,
) => void;

interface OwnReaction {
  ownEmoji: ReactionEmoji | null;
  /** False offline, and while one of the content's reactions may turn out to be the member's. */
  canReact: boolean;
  /** True once the member has changed the reaction while the caller is mounted. */
  isChanged: boolean;
}

function getContentPath(content: ReactableContent): string {
  return 'channelId' in content
    ? collections.messages.getDocumentPath(content.channelId, content.id)
    : collections['isNews' in content ? 'posts' : 'comments'].getDocumentPath(content.id);
}

/** Opens no listener for content without reactions. */
export function useOwnReaction(content: ReactableContent): OwnReaction {
  const isOnline = useIsOnline();
  const documentPath = getContentPath(content);
  const hasReactions = Object.keys(content.reactionCounts ?? {}).length > 0;
  const pendingReaction = useAppSelector((state) =>
    selectPendingPayloads(state, 'setReaction').findLast(
      (change) => change.documentPath === documentPath,
    ),
  );
  const isChanged = useLastDefined(pendingReaction)?.documentPath === documentPath;
  const { value } = useSubscription(
    reactionsApi.endpoints.getOwnReaction,
    hasReactions || isChanged
      ? { documentPath, contentUpdatedAt: content.updatedAt, isChanged }
      : skipToken,
  );
  const currentReaction = pendingReaction ?? value;
  // Bridges the time until the subscription for a new argument has a value.
  const lastKnown = useLastDefined(
    useMemo(
      () =>
        currentReaction === undefined ? undefined : { documentPath, reaction: currentReaction },
      [documentPath, currentReaction],
    ),
  );
  const reaction = lastKnown?.documentPath === documentPath ? lastKnown.reaction : undefined;
  const isKnown = reaction !== undefined || !hasReactions;
  return { ownEmoji: reaction?.emoji ?? null, canReact: isOnline && isKnown, isChanged };
}

export function useReactionList(
  content: ReactableContent,
): Subscription<Reaction[]> & { loadMore: () => void } {
  const { queryId, ...subscription } = useSubscription(reactionsApi.endpoints.listReactions, {
    documentPath: getContentPath(content),
  });
  return { ...subscription, loadMore: usePageLoader(queryId, 'older') };
}

export function useToggleReaction(): ToggleReaction {
  const enqueueOperation = useEnqueueOperation();
  const { haptics } = useServices();
  return useCallback(
    (content, pressedEmoji, previousEmoji) => {
      haptics.play('selection');
      enqueueOperation({
        type: 'setReaction',
        payload: {
          documentPath: getContentPath(content),
          emoji: pressedEmoji === previousEmoji ? null : pressedEmoji,
          previousEmoji,
          contentUpdatedAt: content.updatedAt,
        },
      });
    },
    [enqueueOperation, haptics],
  );
}
