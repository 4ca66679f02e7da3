import { HOUR_MS, listVisibleInboxEntries, type InboxEntry } from '@clubroom/domain';
import { useEffect, useMemo } from 'react';
import { inboxApi } from '../../api/inbox.api';
import { selectPendingPayloads } from '../../store/outbox/pendingPayloads';
import { useBlockedMemberIds } from '../chats/useBlockedMemberIds';
import { useEnqueueOperation } from '../outbox/useEnqueueOperation';
import { useAccount } from '../useAccount';
import { useAppSelector } from '../useAppStore';
import { useNow } from '../useNow';
import { usePaginatedList } from '../usePaginatedList';
import { useSubscription, type Subscription } from '../useSubscription';

interface Inbox extends Subscription<InboxEntry[]> {
  loadOlder: () => void;
}

/** Applies the member's current access and their queued read marks to `entries`. */
function useVisibleEntries(entries: InboxEntry[] | undefined): InboxEntry[] | undefined {
  const account = useAccount();
  const blockedMemberIds = useBlockedMemberIds();
  const nowMs = useNow(HOUR_MS);
  const marks = useAppSelector((state) => selectPendingPayloads(state, 'markInboxRead'));
  return useMemo(() => {
    const isMarked = ({ id, createdAt }: InboxEntry): boolean =>
      marks.some(
        (mark) => createdAt <= mark.createdAt && (mark.includesOlder || id === mark.entryId),
      );
    return (
      entries &&
      listVisibleInboxEntries(entries, account, blockedMemberIds, nowMs).map((entry) =>
        isMarked(entry) ? { ...entry, isRead: true } : entry,
      )
    );
  }, [entries, account, blockedMemberIds, nowMs, marks]);
}

/** Returns the member's entries, newest first. */
export function useInbox(): Inbox {
  const list = usePaginatedList(inboxApi.endpoints.getInboxEntries, undefined);
  const value = useVisibleEntries(list.value);
  const { loadOlder } = list;
  // A page of hidden entries renders no list whose end could request the next one.
  useEffect(() => {
    if (value?.length === 0) loadOlder();
  }, [value, loadOlder]);
  return { ...list, value };
}

/** Returns the newest of the member's unread entries. */
export function useUnreadInboxEntries(): InboxEntry[] {
  const { value } = useSubscription(inboxApi.endpoints.getUnreadInboxEntries, undefined);
  return useVisibleEntries(value)?.filter(({ isRead }) => !isRead) ?? [];
}

export function useMarkInboxRead(): (entry: InboxEntry, options?: { includesOlder: true }) => void {
  const enqueueOperation = useEnqueueOperation();
  return ({ id: entryId, createdAt }, options) =>
    enqueueOperation({
      type: 'markInboxRead',
      payload: { entryId, createdAt, includesOlder: false, ...options },
    });
}
