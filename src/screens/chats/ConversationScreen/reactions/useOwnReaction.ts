import type { ReactionEmoji } from '@clubroom/domain';
import { useState } from 'react';
import { reactionsApi } from '../../../../api/reactions.api';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useSubscription } from '../../../../hooks/useSubscription';
import { selectPendingPayloads } from '../../../../store/outbox/pendingPayloads';
import type { DisplayMessage } from '../rows/ConversationRow';

interface OwnReaction {
  ownEmoji: ReactionEmoji | null;
  /** False offline, and while one of the message's reactions may turn out to be the member's. */
  canReact: boolean;
  /** True once the member has changed the reaction while the caller is mounted. */
  isChanged: boolean;
}

export function useOwnReaction({
  id: messageId,
  channelId,
  reactionCounts,
}: DisplayMessage): OwnReaction {
  const isOnline = useIsOnline();
  const { value } = useSubscription(reactionsApi.endpoints.getOwnReaction, {
    channelId,
    messageId,
  });
  const pendingReaction = useAppSelector((state) =>
    selectPendingPayloads(state, 'setReaction').findLast(
      (change) => change.messageId === messageId,
    ),
  );
  const [changedMessageId, setChangedMessageId] = useState<string | null>(null);
  const isChanged = changedMessageId === messageId;
  if (pendingReaction && !isChanged) setChangedMessageId(messageId);
  const reaction = pendingReaction ?? value;
  const isKnown = reaction !== undefined || Object.keys(reactionCounts).length === 0;
  return { ownEmoji: reaction?.emoji ?? null, canReact: isOnline && isKnown, isChanged };
}
