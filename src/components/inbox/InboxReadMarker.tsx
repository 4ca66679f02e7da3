import type { PushTarget } from '@clubroom/domain';
import { useEffect, useRef } from 'react';
import { useMarkInboxRead, useUnreadInboxEntries } from '../../hooks/inbox/useInbox';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/** Marks the entries about a chat or post as read while its screen is visible. */
export function InboxReadMarker({ type, id }: PushTarget): null {
  const entries = useUnreadInboxEntries();
  const markRead = useMarkInboxRead();
  const isVisible = useIsScreenVisible();
  // A rejected mark makes its entry unread again, which must not repeat it.
  const markedKeys = useRef(new Set<string>());

  useEffect(() => {
    if (!isVisible) return;
    for (const entry of entries.filter(({ target }) => target.type === type && target.id === id)) {
      const key = `${entry.id}_${entry.createdAt}`;
      if (!markedKeys.current.has(key)) markRead(entry);
      markedKeys.current.add(key);
    }
  }, [entries, id, isVisible, markRead, type]);
  return null;
}
