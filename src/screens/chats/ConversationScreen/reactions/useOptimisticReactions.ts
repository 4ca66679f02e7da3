import { applyReactionChange, type Message } from '@clubroom/domain';
import { omit } from 'es-toolkit/object/omit';
import { useCallback, useMemo, useState } from 'react';
import { reactionsApi } from '../../../../api/reactions.api';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { showErrorToast } from '../../../../utils/toast';
import type { ToggleReaction } from '../ConversationContext';

type Prediction = Pick<Message, 'updatedAt' | 'reactionCounts'>;

/** Shows the member's reaction at once. The server's next version of the message replaces it. */
export function useOptimisticReactions(storedMessages: readonly Message[]): {
  messages: readonly Message[];
  toggleReaction: ToggleReaction;
} {
  const dispatch = useAppDispatch();
  const memberId = useMemberId();
  const [predictions, setPredictions] = useState<Record<string, Prediction>>({});

  const toggleReaction = useCallback<ToggleReaction>(
    ({ id: messageId, channelId, updatedAt, reactionCounts }, pressedEmoji, ownEmoji) => {
      const emoji = pressedEmoji === ownEmoji ? null : pressedEmoji;
      const prediction = {
        updatedAt,
        reactionCounts: applyReactionChange(reactionCounts, ownEmoji, emoji),
      };
      setPredictions((current) => ({ ...current, [messageId]: prediction }));
      dispatch(
        reactionsApi.endpoints.setReaction.initiate(
          { memberId, channelId, messageId, emoji },
          { track: false },
        ),
      )
        .unwrap()
        .catch((error: unknown) => {
          setPredictions((current) => omit(current, [messageId]));
          showErrorToast(error);
        });
    },
    [dispatch, memberId],
  );

  const messages = useMemo(
    () =>
      storedMessages.map((message) => {
        const prediction = predictions[message.id];
        return prediction?.updatedAt === message.updatedAt
          ? { ...message, ...prediction }
          : message;
      }),
    [storedMessages, predictions],
  );

  return { messages, toggleReaction };
}
