import {
  createDirectoryIndex,
  decodeDirectoryEntry,
  toIndexedMember,
  type DirectoryEntries,
  type DirectoryEntry,
  type IndexedMember,
} from '@clubroom/domain';
import { createSelector, createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { createInitialLiveState } from '../api/core/LiveController';
import type { DirectoryState } from '../api/directory/DirectoryController';

const initialState: DirectoryState = createInitialLiveState();

const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    directoryChanged: (_state, { payload }: PayloadAction<DirectoryState>) => payload,
  },
  selectors: { selectDirectory: (state) => state, selectShards: (state) => state.value },
});

export const directoryReducer = directorySlice.reducer;
export const { directoryChanged } = directorySlice.actions;
export const { selectDirectory, selectShards } = directorySlice.selectors;

/** Returns null for a malformed `encodedEntry`. */
export function parseDirectoryEntry(memberId: string, encodedEntry: string): DirectoryEntry | null {
  try {
    return decodeDirectoryEntry(memberId, encodedEntry);
  } catch (error) {
    console.warn(`Skipped malformed directory entry ${memberId}`, error);
    return null;
  }
}

/** Entries stay encoded until a list needs them, and a change decodes only its own shard again. */
const parseShard = weakMapMemoize((entries: DirectoryEntries) => {
  const members: IndexedMember[] = [];
  for (const memberId of Object.keys(entries)) {
    const entry = parseDirectoryEntry(memberId, entries[memberId] as string);
    if (entry) members.push(toIndexedMember(entry));
  }
  return members;
});

/** Indexes the active and the inactive members, in alphabetical order. */
export const selectMemberSearchIndex = createSelector([selectShards], (shards = []) =>
  createDirectoryIndex(shards.flatMap((shard) => parseShard(shard))),
);
