import { isCursorAfter, type CountedRange, type Cursor, type ReadState } from '@clubroom/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union } from 'es-toolkit/array/union';
import { omit } from 'es-toolkit/object/omit';
import { groupAccessRevoked, memberDeactivated } from './session.reducer';

const MAX_RECENT_CHANNEL_COUNT = 10;

interface ChatsState {
  readState: ReadState;
  /** The epoch ms that mutes are compared with. It advances whenever one of them ends. */
  mutesCheckedAt: number;
  /** A list, because two tabs can show the same channel during a transition. */
  visibleChannelIds: string[];
  /** The last shown first. They stay loaded for a covered conversation and its Chat info. */
  recentChannelIds: string[];
}

const initialState: ChatsState = {
  // No older chat is loaded until the cached `unreadSince` is known.
  readState: { localCursors: {}, countedRanges: {}, unreadSince: Infinity },
  mutesCheckedAt: 0,
  visibleChannelIds: [],
  recentChannelIds: [],
};

const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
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
      const channelIds = union([channelId], state.recentChannelIds);
      state.recentChannelIds = channelIds.slice(0, MAX_RECENT_CHANNEL_COUNT);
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
});

export const chatsReducer = chatsSlice.reducer;
export const {
  channelHidden,
  channelShown,
  chatRead,
  mutesChecked,
  readStateRestored,
  unreadMessagesCounted,
  unreadSinceChanged,
} = chatsSlice.actions;
