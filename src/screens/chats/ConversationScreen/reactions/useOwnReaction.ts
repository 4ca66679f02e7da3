import type { ReactionEmoji } from '@clubroom/domain';
import { reactionsApi } from '../../../../api/reactions.api';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useSubscription } from '../../../../hooks/useSubscription';
import type { DisplayMessage } from '../rows/ConversationRow';

interface OwnReaction {
  ownEmoji: ReactionEmoji | null;
  /** False offline, and while one of the message's reactions may turn out to be the member's. */
  canReact: boolean;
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
  const isKnown = value !== undefined || Object.keys(reactionCounts).length === 0;
  return { ownEmoji: value?.emoji ?? null, canReact: isOnline && isKnown };
}
