import { isErrorCode, type ErrorCode } from '@clubroom/domain';
import {
  createEntityAdapter,
  createSelector,
  createSlice,
  prepareAutoBatched,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit/array/groupBy';
import { z } from 'zod';
import { getOperationTarget, operationSchema } from '../api/operations/operations';
import { memberDeactivated } from './session.reducer';

/** The stored format of a queued operation. See `recordMigrations` before changing it. */
export const outboxEntrySchema = z.object({
  id: z.string(),
  memberId: z.string(),
  operation: operationSchema,
  /** Epoch ms, strictly increasing within an outbox even if the device clock moves back. */
  queuedAt: z.number(),
  /** A `sent` entry exists only in memory, until the listeners have its result. */
  status: z.enum(['pending', 'failed', 'sent']),
  errorCode: z.custom<ErrorCode>(isErrorCode).optional().catch(undefined),
  /** The account's value when the entry was queued. It changes when sessions are revoked. */
  sessionsValidAfter: z.number().nullable().default(null),
  /** The draft that this entry replaces. Storing the entry is what ends that draft. */
  sourceDraft: z.object({ key: z.string(), id: z.string().nullable() }).optional(),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** A stored entry that is corrupt, or that the device fails to read. */
interface UnreadableRecord {
  id: string;
  /** `performance.now()` at the first of its consecutive failed reads. */
  firstFailedAtMs: number;
}

const NO_ENTRIES: OutboxEntry[] = [];

const adapter = createEntityAdapter<OutboxEntry>({
  sortComparer: (left, right) => left.queuedAt - right.queuedAt,
});

const initialState = adapter.getInitialState<{
  isRestored: boolean;
  /** When delivery resumes after the server paused writing, in epoch ms on the device's clock. */
  pausedUntil: number | null;
  unreadableRecords: UnreadableRecord[];
  /** The sent entries whose result the replicas of their collection still lack. */
  unreplicatedIds: string[];
}>({ isRestored: false, pausedUntil: null, unreadableRecords: [], unreplicatedIds: [] });

interface OutboxRootState {
  outbox: typeof initialState;
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRestored: (state, action: PayloadAction<OutboxEntry[]>) => {
      adapter.setAll(state, action);
      state.isRestored = true;
    },
    outboxEntrySaved: {
      // The selectors then run once for the entry and the clearing of its draft.
      prepare: prepareAutoBatched<OutboxEntry>(),
      reducer: (state, { payload }: PayloadAction<OutboxEntry>) => {
        adapter.setOne(state, payload);
        if (payload.status === 'sent') state.unreplicatedIds.push(payload.id);
      },
    },
    outboxEntryReplicated: (state, { payload: entryId }: PayloadAction<string>) => {
      state.unreplicatedIds = state.unreplicatedIds.filter((id) => id !== entryId);
    },
    outboxEntryRemoved: (state, action: PayloadAction<string>) => adapter.removeOne(state, action),
    unreadableRecordsChanged: (state, { payload }: PayloadAction<UnreadableRecord[]>) => {
      state.unreadableRecords = payload;
    },
    outboxPauseChanged: (state, { payload }: PayloadAction<number | null>) => {
      state.pausedUntil = payload;
    },
  },
  // Deactivation can interrupt a storage update, so the next activation reads the records again.
  extraReducers: (builder) =>
    builder.addCase(memberDeactivated, (state) => ({
      ...state,
      isRestored: false,
      pausedUntil: null,
    })),
  selectors: {
    selectIsOutboxRestored: (state) => state.isRestored,
    selectUnreadableRecords: (state) => state.unreadableRecords,
    selectOutboxPausedUntil: (state) => state.pausedUntil,
  },
});

export const outboxReducer = outboxSlice.reducer;
export const {
  outboxRestored,
  outboxEntrySaved,
  outboxEntryRemoved,
  outboxEntryReplicated,
  outboxPauseChanged,
  unreadableRecordsChanged,
} = outboxSlice.actions;
export const { selectIsOutboxRestored, selectOutboxPausedUntil, selectUnreadableRecords } =
  outboxSlice.selectors;

/** Every list of entries is oldest first. */
export const { selectAll: selectOutboxEntries } = adapter.getSelectors(
  (state: OutboxRootState) => state.outbox,
);

/** Includes a sent entry until the device's copy of its document shows the result. */
export const selectPendingEntries = createSelector(
  [selectOutboxEntries, (state: OutboxRootState) => state.outbox.unreplicatedIds],
  (entries, unreplicatedIds) =>
    entries.filter(({ id, status }) => status === 'pending' || unreplicatedIds.includes(id)),
);

export const selectFailedEntries = createSelector([selectOutboxEntries], (entries) =>
  entries.filter(({ status }) => status === 'failed'),
);

export const selectUnsentEntries = createSelector([selectOutboxEntries], (entries) =>
  entries.filter(({ status }) => status !== 'sent'),
);

export const selectEntriesByTarget = createSelector([selectOutboxEntries], (entries) =>
  groupBy(entries, ({ operation, memberId }) => getOperationTarget(operation, memberId)),
);

export function selectTargetEntries(state: OutboxRootState, target: string): OutboxEntry[] {
  return selectEntriesByTarget(state)[target] ?? NO_ENTRIES;
}
