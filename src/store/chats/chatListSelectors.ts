import {
  getDirectMemberIds,
  isChannelAccessible,
  summarizeMessage,
  type Channel,
  type LastMessage,
  type OutboxMessage,
} from '@clubroom/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { RootState } from '../../reducers';
import type { Chat } from '../../types/Chat';
import {
  isChatStateEqual,
  selectChannelsById,
  selectChatSources,
  selectGroupIds,
  selectHasOlderChats,
  selectIsChatArchived,
  selectJoinedAt,
  selectMutedUntil,
  selectUnreadCount,
} from './channelSelectors';

const OUTBOX_STATUSES_BY_PRIORITY = ['failed', 'pending'] as const;

/** A sent message remains the preview until its channel changes, whatever the device's clock says. */
function getLastMessage(channel: Channel | undefined, outbox: OutboxMessage[]): LastMessage | null {
  const localMessages = outbox.filter(
    ({ id, status, channelUpdatedAt }) =>
      id !== channel?.lastMessage?.id &&
      (status !== 'sent' || channelUpdatedAt === channel?.updatedAt),
  );
  const localMessage = maxBy(localMessages, ({ queuedAt }) => queuedAt);
  const serverMessage = channel?.lastMessage ?? null;
  if (localMessage === undefined) return serverMessage;
  const { id, senderId, status, queuedAt } = localMessage;
  if (status === 'failed' && serverMessage && serverMessage.createdAt > queuedAt)
    return serverMessage;
  return { id, senderId, createdAt: queuedAt, ...summarizeMessage(localMessage) };
}

function buildChat(state: RootState, channelId: string, outbox: OutboxMessage[] = []): Chat {
  const channel = selectChannelsById(state)[channelId];
  const lastMessage = getLastMessage(channel, outbox);
  const outboxStatuses = outbox.map(({ status }) => status);
  return {
    channelId,
    lastMessage,
    activeAt: lastMessage?.createdAt ?? selectJoinedAt(state, channelId) ?? channel?.updatedAt ?? 0,
    outboxStatus:
      OUTBOX_STATUSES_BY_PRIORITY.find((status) => outboxStatuses.includes(status)) ?? null,
    unreadCount: selectUnreadCount(state, channelId),
    isArchived: selectIsChatArchived(state, channelId),
    isMuted: selectMutedUntil(state, channelId) !== null,
  };
}

/** Selects every loaded chat, newest first, including one whose first message is still queued. */
export const selectChats = lruMemoize(
  (state: RootState): Chat[] => {
    const outboxes = groupBy(Object.values(state.outbox.entities), ({ channelId }) => channelId);
    const chats = union(Object.keys(selectChannelsById(state)), Object.keys(outboxes))
      .filter((channelId) => isChannelAccessible(channelId, selectGroupIds(state)))
      .map((channelId) => buildChat(state, channelId, outboxes[channelId]));
    return orderBy(chats, ['activeAt', 'channelId'], ['desc']);
  },
  {
    equalityCheck: (left: RootState, right: RootState) =>
      isChatStateEqual(left, right) &&
      left.outbox === right.outbox &&
      left.session === right.session,
    resultEqualityCheck: isEqual,
  },
);

function selectUnreadChats(state: RootState): Chat[] {
  return selectChats(state).filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted);
}

export function selectUnreadChatCount(state: RootState, scope: 'all' | 'archived' = 'all'): number {
  return selectUnreadChats(state).filter(({ isArchived }) => scope === 'all' || isArchived).length;
}

/** Newest first, without muted chats. */
export function selectUnreadDirectChannelIds(state: RootState): string[] {
  return selectUnreadChats(state)
    .map(({ channelId }) => channelId)
    .filter((channelId) => getDirectMemberIds(channelId) !== null);
}

/** Includes the archived chats on pages that are not loaded yet. */
export function selectArchivedChatCount(state: RootState): number {
  const { prefs, directChannels } = selectChatSources(state);
  return selectHasOlderChats(state) || directChannels.isStale
    ? (prefs.value ?? []).filter(({ archived }) => archived).length
    : selectChats(state).filter(({ isArchived }) => isArchived).length;
}

export const selectChatListStatus = createSelector([selectChatSources], (sources) => {
  const states = Object.values(sources);
  return {
    isLoaded: states.every(({ value }) => value !== undefined),
    isStale: states.some(({ isStale }) => isStale),
    error: states.find(({ error }) => error !== null)?.error ?? null,
  };
});
