import {
  chatPrefSchema,
  compareCursors,
  getChannelKind,
  getChatHistoryStart,
  getJoinCursor,
  getUnreadCount,
  getUnreadRange,
  hasUnreadMention,
  isChannelMuted,
  isChannelParticipant,
  type Account,
  type Channel,
  type ChatPref,
  type Cursor,
  type UnreadRange,
} from '@clubroom/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit/array/compact';
import { keyBy } from 'es-toolkit/array/keyBy';
import { union } from 'es-toolkit/array/union';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { CHAT_PAGE_SIZE, chatsApi } from '../../api/chats.api';
import { membershipsApi } from '../../api/memberships.api';
import type { RootState } from '../../reducers';
import { selectAccount } from '../../reducers/session.reducer';
import { createLiveSelector } from '../liveQueries';
import { selectPendingPayloads } from '../outbox/pendingPayloads';

export const selectChatSources = createSelector(
  [
    createLiveSelector(chatsApi.endpoints.listDirectChannels),
    createLiveSelector(chatsApi.endpoints.listGroupChannels),
    createLiveSelector(membershipsApi.endpoints.getOwnMemberships),
    createLiveSelector(chatsApi.endpoints.listChatPrefs),
  ],
  (directChannels, groupChannels, memberships, prefs) => ({
    directChannels,
    groupChannels,
    memberships,
    prefs,
  }),
);

/** Returns true if the channels, the preferences and the read state are unchanged. */
export function isChatStateEqual(left: RootState, right: RootState): boolean {
  return (
    left.chats === right.chats &&
    selectChatSources(left) === selectChatSources(right) &&
    selectOffPageChannels(left) === selectOffPageChannels(right)
  );
}

export function selectMaxDirectChannelCount(state: RootState): number {
  return selectChatSources(state).directChannels.maxCount ?? CHAT_PAGE_SIZE;
}

/** Selects the last direct channel of the loaded pages, or undefined if no page follows. */
export function selectPageEndChannel(state: RootState): Channel | undefined {
  return selectChatSources(state).directChannels.value?.[selectMaxDirectChannelCount(state) - 1];
}

export function selectHasOlderChats(state: RootState): boolean {
  return selectPageEndChannel(state) !== undefined;
}

/** Nobody leaves a direct chat, so it does not wait for the account. */
function isParticipant(account: Account | null, channelId: string): boolean {
  return (
    getChannelKind(channelId) === 'direct' ||
    (account !== null && isChannelParticipant(account, channelId))
  );
}

export function selectIsParticipant(state: RootState, channelId: string): boolean {
  return isParticipant(selectAccount(state), channelId);
}

/** Includes the member's pending changes. */
export const selectPrefsByChannelId = createSelector(
  [
    (state: RootState) => selectChatSources(state).prefs.value,
    (state: RootState) => selectPendingPayloads(state, 'setChatArchived'),
    (state: RootState) => selectPendingPayloads(state, 'setChatMuted'),
    (state: RootState) => selectPendingPayloads(state, 'setChatPinned'),
    (state: RootState) => selectPendingPayloads(state, 'setChatMarkedUnread'),
    (state: RootState) => state.session.memberId ?? '',
  ],
  (prefs = [], archiveChanges, muteChanges, pinChanges, unreadChanges, memberId) => {
    const prefsByChannelId = keyBy(prefs, ({ channelId }) => channelId);
    for (const change of [...archiveChanges, ...muteChanges, ...pinChanges, ...unreadChanges]) {
      const pref = { memberId, ...prefsByChannelId[change.channelId], ...change };
      prefsByChannelId[change.channelId] = chatPrefSchema.parse(pref);
    }
    return prefsByChannelId;
  },
);

/** Selects the member's chats whose draft has text or an attachment. */
export const selectDraftChannelIds = createSelector(
  [(state: RootState) => state.drafts.draftsByKey, selectAccount],
  (draftsByKey, account) =>
    Object.entries(draftsByKey)
      .filter(([, { text, attachments }]) => text.trim() !== '' || attachments.length > 0)
      .map(([key]) => key)
      .filter((key) => isParticipant(account, key)),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** Selects the chats that are listed regardless of their age, but are not on a loaded page. */
export const selectOffPageChannelIds = createSelector(
  [
    (state: RootState) => selectChatSources(state).directChannels.value,
    selectPrefsByChannelId,
    selectDraftChannelIds,
    (state: RootState) => state.chats.recentChannelIds,
    selectAccount,
  ],
  (directChannels = [], prefsByChannelId, draftChannelIds, recentChannelIds, account) => {
    if (directChannels.length < CHAT_PAGE_SIZE) return [];
    const loadedIds = new Set(directChannels.map(({ id }) => id));
    const flaggedIds = Object.values(prefsByChannelId)
      .filter(({ isPinned, isMarkedUnread }) => isPinned || isMarkedUnread)
      .map(({ channelId }) => channelId);
    return union(flaggedIds, [...draftChannelIds, ...recentChannelIds]).filter(
      (id) => getChannelKind(id) !== 'group' && !loadedIds.has(id) && isParticipant(account, id),
    );
  },
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

const getChannelSelector = weakMapMemoize((channelId: string) =>
  chatsApi.endpoints.getChannel.select({ channelId }),
);

const selectOffPageChannels = weakMapMemoize(
  (state: RootState): Channel[] =>
    compact(selectOffPageChannelIds(state).map((id) => getChannelSelector(id)(state).data?.value)),
  { resultEqualityCheck: isEqual },
);

/** Selects the loaded channels, without those that the account has left. */
export const selectChannels = createSelector(
  [
    (state: RootState) => selectChatSources(state).directChannels.value,
    (state: RootState) => selectChatSources(state).groupChannels.value,
    selectOffPageChannels,
    selectAccount,
  ],
  (directChannels = [], groupChannels = [], offPageChannels, account) =>
    [...directChannels, ...groupChannels, ...offPageChannels].filter(({ id }) =>
      isParticipant(account, id),
    ),
);

export const selectChannelsById = createSelector([selectChannels], (channels) =>
  keyBy(channels, ({ id }) => id),
);

const selectMembershipsByGroupId = createSelector(
  [(state: RootState) => selectChatSources(state).memberships.value],
  (memberships = []) =>
    keyBy(
      memberships.filter(({ status }) => status === 'active'),
      ({ groupId }) => groupId,
    ),
);

function selectChatPref(state: RootState, channelId: string): ChatPref | undefined {
  return selectPrefsByChannelId(state)[channelId];
}

export function selectIsChatArchived(state: RootState, channelId: string): boolean {
  return selectChatPref(state, channelId)?.archived ?? false;
}

export function selectIsChatPinned(state: RootState, channelId: string): boolean {
  return selectChatPref(state, channelId)?.isPinned ?? false;
}

export function selectIsChatMarkedUnread(state: RootState, channelId: string): boolean {
  return selectChatPref(state, channelId)?.isMarkedUnread ?? false;
}

/** Selects the end of the mute of `channelId`, or null if it is not muted now. */
export function selectMutedUntil(state: RootState, channelId: string): number | null {
  const mutedUntil = selectChatPref(state, channelId)?.mutedUntil ?? null;
  return isChannelMuted(mutedUntil, state.chats.mutesCheckedAt) ? mutedUntil : null;
}

export function selectJoinedAt(state: RootState, channelId: string): number | null {
  const account = selectAccount(state);
  return account && getChannelKind(channelId) !== 'group'
    ? getChatHistoryStart(account, channelId)
    : (selectMembershipsByGroupId(state)[channelId]?.joinedAt ?? null);
}

export function selectSavedCursor(state: RootState, channelId: string): Cursor | null {
  const cursor = selectChatPref(state, channelId)?.lastReadCursor;
  return cursor ? { createdAt: cursor.createdAt, id: cursor.messageId } : null;
}

/**
 * Selects the latest of this device's cursor, the saved one and the time of joining.
 * Null means that nothing was read, undefined that the cursor has not loaded.
 */
export function selectReadCursor(state: RootState, channelId: string): Cursor | null | undefined {
  const joinedAt = selectJoinedAt(state, channelId);
  const isJoinTimeMissing = joinedAt === null && getChannelKind(channelId) !== 'direct';
  if (isJoinTimeMissing || selectChatSources(state).prefs.value === undefined) return undefined;
  const cursors = compact([
    state.chats.readState.localCursors[channelId],
    selectSavedCursor(state, channelId),
    joinedAt !== null && getJoinCursor(joinedAt),
  ]);
  return cursors.sort(compareCursors).at(-1) ?? null;
}

export function selectUnreadRange(state: RootState, channelId: string): UnreadRange | null {
  const channel = selectChannelsById(state)[channelId];
  const readCursor = selectReadCursor(state, channelId);
  return channel && readCursor !== undefined ? getUnreadRange(channel, readCursor) : null;
}

export function selectUnreadCount(state: RootState, channelId: string): number {
  const lastSenderId = selectChannelsById(state)[channelId]?.lastMessage?.senderId;
  return getUnreadCount(
    selectUnreadRange(state, channelId),
    state.chats.readState.countedRanges[channelId],
    lastSenderId === state.session.memberId,
  );
}

export function selectHasUnreadMention(state: RootState, channelId: string): boolean {
  return hasUnreadMention(
    selectUnreadRange(state, channelId),
    state.chats.readState.countedRanges[channelId],
  );
}
