import type { OutboxMessage } from '@clubroom/domain';
import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface OutboxRootState {
  outbox: EntityState<OutboxMessage, string>;
}

const adapter = createEntityAdapter<OutboxMessage>({
  sortComparer: (left, right) => left.queuedAt - right.queuedAt,
});

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: adapter.getInitialState(),
  reducers: {
    outboxRestored: (state, action: PayloadAction<OutboxMessage[]>) =>
      adapter.addMany(state, action),
    outboxMessageSaved: (state, action: PayloadAction<OutboxMessage>) =>
      adapter.setOne(state, action),
    outboxMessageRemoved: (state, action: PayloadAction<string>) =>
      adapter.removeOne(state, action),
  },
});

export const outboxReducer = outboxSlice.reducer;
export const { outboxRestored, outboxMessageSaved, outboxMessageRemoved } = outboxSlice.actions;

const { selectAll } = adapter.getSelectors((state: OutboxRootState) => state.outbox);

/** Selects the pending and failed messages of every channel, oldest first. */
export const selectUnsentMessages = createSelector([selectAll], (messages) =>
  messages.filter(({ status }) => status !== 'sent'),
);

/** Selects the outbox of `channelId`, oldest first, including messages sent moments ago. */
export const selectChannelOutbox = createSelector(
  [selectAll, (_: OutboxRootState, channelId: string) => channelId],
  (messages, channelId) => messages.filter((message) => message.channelId === channelId),
);
