import { isCursorAfter, type CountedRange, type Cursor, type ReadState } from '@clubroom/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit/object/omit';
import { groupAccessRevoked, memberDeactivated } from './session.reducer';

interface ChatsState {
  readState: ReadState;
  /** The epoch ms that mutes are compared with. It advances whenever one of them ends. */
  mutesCheckedAt: number;
  /** A list, because two tabs can show the same channel during a transition. */
  visibleChannelIds: string[];
}

const initialState: ChatsState = {
  readState: { localCursors: {}, countedRanges: {}, receiptTimes: {} },
  mutesCheckedAt: 0,
  visibleChannelIds: [],
};

const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    readStateRestored: (state, { payload }: PayloadAction<ReadState | undefined>) => {
      state.readState = payload ?? state.readState;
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
    receiptSent: (
      { readState },
      { payload }: PayloadAction<{ channelId: string; readAt: number }>,
    ) => {
      readState.receiptTimes[payload.channelId] = payload.readAt;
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
});

export const chatsReducer = chatsSlice.reducer;
export const {
  channelHidden,
  channelShown,
  chatRead,
  mutesChecked,
  readStateRestored,
  receiptSent,
  unreadMessagesCounted,
} = chatsSlice.actions;
