import {
  chatPrefSchema,
  compareCursors,
  estimateUnreadCount,
  getChannelKind,
  getJoinCursor,
  getJoinTime,
  getUnreadRange,
  isChannelMuted,
  isChannelParticipant,
  type Account,
  type ChatPref,
  type Cursor,
  type UnreadEstimate,
} from '@clubroom/domain';
import { createSelector } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit/array/compact';
import { keyBy } from 'es-toolkit/array/keyBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { chatsApi } from '../../api/chats.api';
import type { RootState } from '../../reducers';
import { selectAccount } from '../../reducers/session.reducer';
import { createLiveSelector } from '../liveQueries';
import { selectPendingPayloads } from '../outbox/pendingPayloads';

export const selectChatSources = createSelector(
  [
    createLiveSelector(chatsApi.endpoints.listChannels),
    createLiveSelector(chatsApi.endpoints.listChatPrefs),
  ],
  (channels, prefs) => ({ channels, prefs }),
);

/** Returns true if the account, the channels, the preferences and the read state are unchanged. */
export function isChatStateEqual(left: RootState, right: RootState): boolean {
  return (
    left.chats === right.chats &&
    selectAccount(left) === selectAccount(right) &&
    selectChatSources(left) === selectChatSources(right)
  );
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

/** Omits the cached channels that the account has left. */
export const selectChannels = createSelector(
  [(state: RootState) => selectChatSources(state).channels.value, selectAccount],
  (channels = [], account) => channels.filter(({ id }) => isParticipant(account, id)),
);

export const selectChannelsById = createSelector([selectChannels], (channels) =>
  keyBy(channels, ({ id }) => id),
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
  return account && getJoinTime(account, channelId);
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

/** Selects null if no message follows the read cursor, or that has not loaded. */
export function selectUnreadEstimate(state: RootState, channelId: string): UnreadEstimate | null {
  const channel = selectChannelsById(state)[channelId];
  const readCursor = selectReadCursor(state, channelId);
  if (channel === undefined || readCursor === undefined) return null;
  const range = getUnreadRange(channel, readCursor);
  const counted = state.chats.readState.countedRanges[channelId];
  return range && estimateUnreadCount(channel, state.session.memberId ?? '', range, counted);
}

export function selectUnreadCount(state: RootState, channelId: string): number {
  return selectUnreadEstimate(state, channelId)?.count ?? 0;
}
