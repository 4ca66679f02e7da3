import {
  isCursorAfter,
  type Channel,
  type ChatPref,
  type CountedRange,
  type Cursor,
  type GroupMembership,
  type ReadState,
} from '@clubroom/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { createInitialLiveState, type LiveState } from '../api/core/LiveController';
import { groupAccessRevoked, memberDeactivated } from './session.reducer';

export const CHAT_PAGE_SIZE = 50;

export interface ChatSourceValues {
  directChannels: Channel[];
  groupChannels: Channel[];
  memberships: GroupMembership[];
  prefs: ChatPref[];
}

export type ChatSourceName = keyof ChatSourceValues;

type ChatSources = { [TName in ChatSourceName]: LiveState<ChatSourceValues[TName]> };

interface ChatsState {
  sources: ChatSources;
  maxDirectChannelCount: number;
  readState: ReadState;
  /** The epoch ms that mutes are compared with. It advances whenever one of them ends. */
  mutesCheckedAt: number;
  /** A list, because two tabs can show the same channel during a transition. */
  visibleChannelIds: string[];
}

const initialState: ChatsState = {
  sources: {
    directChannels: createInitialLiveState(),
    groupChannels: createInitialLiveState(),
    memberships: createInitialLiveState(),
    prefs: createInitialLiveState(),
  },
  maxDirectChannelCount: CHAT_PAGE_SIZE,
  // No older chat is loaded until the cached `unreadSince` is known.
  readState: { localCursors: {}, countedRanges: {}, unreadSince: Infinity },
  mutesCheckedAt: 0,
  visibleChannelIds: [],
};

function hasOlderChats({ sources, maxDirectChannelCount }: ChatsState): boolean {
  return (sources.directChannels.value?.length ?? 0) >= maxDirectChannelCount;
}

const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    chatSourceChanged: (state, { payload }: PayloadAction<Partial<ChatSources>>) => {
      Object.assign(state.sources, payload);
    },
    olderChatsRequested: (state) => {
      if (!hasOlderChats(state)) return;
      // A new limit reads the whole query again. Doubling it keeps the total linear.
      state.maxDirectChannelCount *= 2;
      state.sources.directChannels.isStale = true;
    },
    unreadSinceChanged: ({ readState }, { payload }: PayloadAction<number>) => {
      readState.unreadSince = payload;
    },
    readStateRestored: (state, { payload }: PayloadAction<ReadState | undefined>) => {
      state.readState = payload ?? { ...state.readState, unreadSince: 0 };
    },
    chatRead: (
      { readState },
      { payload }: PayloadAction<{ channelId: string; cursor: Cursor }>,
    ) => {
      const { channelId, cursor } = payload;
      if (!isCursorAfter(cursor, readState.localCursors[channelId] ?? null)) return;
      readState.localCursors[channelId] = { createdAt: cursor.createdAt, id: cursor.id };
    },
    unreadMessagesCounted: (
      { readState },
      { payload: { channelId, ...counted } }: PayloadAction<CountedRange & { channelId: string }>,
    ) => {
      readState.countedRanges[channelId] = counted;
    },
    mutesChecked: (state, { payload: nowMs }: PayloadAction<number>) => {
      state.mutesCheckedAt = nowMs;
    },
    channelShown: (state, { payload: channelId }: PayloadAction<string>) => {
      state.visibleChannelIds.push(channelId);
    },
    channelHidden: ({ visibleChannelIds }, { payload: channelId }: PayloadAction<string>) => {
      const index = visibleChannelIds.indexOf(channelId);
      if (index >= 0) visibleChannelIds.splice(index, 1);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(memberDeactivated, () => initialState)
      .addCase(groupAccessRevoked, ({ readState }, { payload: { groupIds } }) => {
        readState.localCursors = omit(readState.localCursors, groupIds);
        readState.countedRanges = omit(readState.countedRanges, groupIds);
      }),
  selectors: { selectHasOlderChats: hasOlderChats },
});

export const chatsReducer = chatsSlice.reducer;
export const {
  channelHidden,
  channelShown,
  chatRead,
  chatSourceChanged,
  mutesChecked,
  olderChatsRequested,
  readStateRestored,
  unreadMessagesCounted,
  unreadSinceChanged,
} = chatsSlice.actions;
export const { selectHasOlderChats } = chatsSlice.selectors;
