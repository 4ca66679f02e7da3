import { compareCursors, MAX_SELECTED_MESSAGE_COUNT } from '@clubroom/domain';
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { i18n } from '../../../../i18n';
import { showToast } from '../../../../utils/toast';
import type { Conversation } from '../ConversationContext';
import type { DisplayMessage } from '../rows/ConversationRow';

interface MessageSelection extends Pick<Conversation, 'selectedIds' | 'toggleSelection'> {
  /** Oldest first. */
  selectedMessages: readonly DisplayMessage[];
  clearSelection: () => void;
}

/** The selection follows edits and deletions in `messages`, and ends with the member's access. */
export function useMessageSelection(
  messages: readonly DisplayMessage[],
  isReadable: boolean,
): MessageSelection {
  // It holds whole messages, because a jump to another part of the history unloads them.
  const [selectedMessages, setSelectedMessages] = useState<readonly DisplayMessage[]>([]);
  const currentMessages = selectedMessages
    .map((selected) => messages.find(({ id }) => id === selected.id) ?? selected)
    .filter(({ deletedAt }) => isReadable && deletedAt === null);
  if (!shallowEqual(currentMessages, selectedMessages)) setSelectedMessages(currentMessages);

  const toggleSelection = useCallback(
    (message: DisplayMessage) => {
      const otherMessages = selectedMessages.filter(({ id }) => id !== message.id);
      if (otherMessages.length < selectedMessages.length) setSelectedMessages(otherMessages);
      else if (otherMessages.length < MAX_SELECTED_MESSAGE_COUNT)
        setSelectedMessages([...otherMessages, message].sort(compareCursors));
      else showToast(i18n.t('messages.selection.limit', { count: MAX_SELECTED_MESSAGE_COUNT }));
    },
    [selectedMessages],
  );

  return {
    selectedMessages,
    selectedIds: useMemo(() => selectedMessages.map(({ id }) => id), [selectedMessages]),
    toggleSelection,
    clearSelection: useCallback(() => setSelectedMessages([]), []),
  };
}
