import {
  getChannelKind,
  isChannelOutdated,
  summarizeMessage,
  type Channel,
  type LastMessage,
  type Message,
} from '@clubroom/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { ContentCreation } from '../../api/operations/contentOperations';
import type { RootState } from '../../reducers';
import { selectOutboxEntries, type OutboxEntry } from '../../reducers/outbox.reducer';
import type { Chat, ChatFilter } from '../../types/Chat';
import {
  isChatStateEqual,
  selectChannelsById,
  selectChatSources,
  selectDraftChannelIds,
  selectIsChatArchived,
  selectIsChatMarkedUnread,
  selectIsChatPinned,
  selectIsParticipant,
  selectJoinedAt,
  selectMutedUntil,
  selectUnreadEstimate,
} from './channelSelectors';

const OUTBOX_STATUSES_BY_PRIORITY = ['failed', 'pending'] as const;

type OutboxMessage = ContentCreation &
  Pick<OutboxEntry, 'status' | 'queuedAt'> & { channelId: string; senderId: string };

const selectOutboxMessagesByChannelId = createSelector([selectOutboxEntries], (entries) =>
  groupBy(
    entries.flatMap(
      ({ operation: { type, payload }, memberId, status, queuedAt }): OutboxMessage[] =>
        type === 'createContent' && payload.destination.kind === 'message'
          ? [{ ...payload, ...payload.destination, senderId: memberId, status, queuedAt }]
          : [],
    ),
    ({ channelId }) => channelId,
  ),
);

/** A sent message remains the preview until its channel changes, regardless of the device clock. */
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
  const joinedAt = selectJoinedAt(state, channelId);
  const isArchived = selectIsChatArchived(state, channelId);
  const unreadEstimate = selectUnreadEstimate(state, channelId);
  const outboxStatuses = outbox.map(({ status }) => status);
  return {
    channelId,
    lastMessage,
    // A join notice has the time of the message that it hides.
    activeAt: lastMessage?.isJoinNotice
      ? Math.max(lastMessage.createdAt, joinedAt ?? 0)
      : (lastMessage?.createdAt ?? joinedAt ?? channel?.updatedAt ?? Infinity),
    outboxStatus:
      OUTBOX_STATUSES_BY_PRIORITY.find((status) => outboxStatuses.includes(status)) ?? null,
    unreadCount: unreadEstimate?.count ?? 0,
    isMarkedUnread: selectIsChatMarkedUnread(state, channelId),
    isPinned: !isArchived && selectIsChatPinned(state, channelId),
    hasUnreadMention: unreadEstimate?.hasMention ?? false,
    isArchived,
    isMuted: selectMutedUntil(state, channelId) !== null,
  };
}

/** Selects every loaded chat and any with a draft or an unsent message: pinned, then newest first. */
export const selectChats = lruMemoize(
  (state: RootState): Chat[] => {
    const outboxes = selectOutboxMessagesByChannelId(state);
    const localChannelIds = [...Object.keys(outboxes), ...selectDraftChannelIds(state)];
    const chats = union(Object.keys(selectChannelsById(state)), localChannelIds)
      .map((channelId) => buildChat(state, channelId, outboxes[channelId]))
      .filter(
        ({ channelId, outboxStatus }) =>
          outboxStatus !== null || selectIsParticipant(state, channelId),
      );
    return orderBy(chats, ['isPinned', 'activeAt', 'channelId'], ['desc']);
  },
  {
    equalityCheck: (left: RootState, right: RootState) =>
      isChatStateEqual(left, right) &&
      selectDraftChannelIds(left) === selectDraftChannelIds(right) &&
      left.outbox === right.outbox &&
      left.session === right.session,
    resultEqualityCheck: isEqual,
  },
);

export function isChatUnread({ unreadCount, isMarkedUnread }: Chat): boolean {
  return unreadCount > 0 || isMarkedUnread;
}

/** `direct` includes the multi-person chats: `groups` are those of the Groups tab. */
export function matchesChatFilter(chat: Chat, filter: ChatFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unread':
      return isChatUnread(chat);
    case 'direct':
      return getChannelKind(chat.channelId) !== 'group';
    case 'groups':
      return getChannelKind(chat.channelId) === 'group';
  }
}

function selectUnreadChats(state: RootState): Chat[] {
  return selectChats(state).filter((chat) => isChatUnread(chat) && !chat.isMuted);
}

export function selectUnreadChatCount(state: RootState, scope: 'all' | 'archived' = 'all'): number {
  return selectUnreadChats(state).filter(({ isArchived }) => scope === 'all' || isArchived).length;
}

/** Selects the chats with unread messages in the list's order, without muted ones. */
export function selectUnreadDirectChannelIds(state: RootState): string[] {
  return selectUnreadChats(state)
    .filter(({ unreadCount }) => unreadCount > 0)
    .map(({ channelId }) => channelId)
    .filter((channelId) => getChannelKind(channelId) !== 'group');
}

export function selectArchivedChatCount(state: RootState): number {
  return selectChats(state).filter(({ isArchived }) => isArchived).length;
}

export const selectChatListStatus = createSelector([selectChatSources], (sources) => {
  const states = Object.values(sources);
  return {
    isLoaded: states.every(({ value }) => value !== undefined),
    isStale: states.some(({ isStale }) => isStale),
    error: states.find(({ error }) => error !== null)?.error ?? null,
  };
});

/** Returns null while the channel is unknown. `messages` are confirmed, newest first. */
export function selectIsChannelOutdated(
  state: RootState,
  channelId: string,
  messages: readonly Message[],
): boolean | null {
  if (selectChatListStatus(state).isStale) return null;
  return isChannelOutdated(selectChannelsById(state)[channelId], messages);
}
