import type { Message } from '@clubroom/domain';
import { invariant } from 'es-toolkit/util/invariant';
import { createContext, useContext } from 'react';
import type { View } from 'react-native';
import type { ToggleReaction } from '../../../hooks/content/useReactions';
import type { DeliveryStatus, DisplayMessage } from './rows/ConversationRow';
import type { ReplySwipeTarget } from './useReplySwipe';

/** Every row reads this value, so it must not change when a message arrives. */
export interface Conversation {
  memberId: string;
  isDirect: boolean;
  isClosed: boolean;
  isReactionAllowed: boolean;
  /** The senders whose messages are collapsed. */
  collapsedMemberIds: ReadonlySet<string>;
  showMessage: (messageId: string) => void;
  openMenu: (message: DisplayMessage, status: DeliveryStatus | null, bubble: View | null) => void;
  startReply: (messageId: string) => void;
  setTouchedRow: (row: ReplySwipeTarget) => void;
  /** Empty unless the member is selecting messages. */
  selectedIds: readonly string[];
  toggleSelection: (message: DisplayMessage) => void;
  toggleReaction: ToggleReaction;
}

export const ConversationContext = createContext<Conversation | null>(null);

/** Only `useMessage` reads this value. */
export const LoadedMessagesContext = createContext<readonly Message[]>([]);

export function useConversation(): Conversation {
  const conversation = useContext(ConversationContext);
  invariant(conversation, 'useConversation requires a ConversationContext provider');
  return conversation;
}
