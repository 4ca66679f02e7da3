import { useMemo } from 'react';
import { selectChats } from '../../store/chats/chatListSelectors';
import type { Chat } from '../../types/Chat';
import { useAppSelector } from '../useAppStore';
import type { Subscription } from '../useSubscription';
import { useChatListResult } from './useChatListResult';

/** Returns the loaded chats of the main list or of the archive, newest first. */
export function useChats(isArchived: boolean): Subscription<Chat[]> {
  const chats = useAppSelector(selectChats);
  return useChatListResult(
    useMemo(() => chats.filter((chat) => chat.isArchived === isArchived), [chats, isArchived]),
  );
}
