import {
  createDirectoryIndex,
  decodeDirectoryEntry,
  decodeIndexedMember,
  type DirectoryEntries,
} from '@clubroom/domain';
import { createSelector, createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit/array/compact';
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

type EntryDecoder<T> = (memberId: string, encodedEntry: string) => T;

/** Returns a version of `decode` that returns null for a malformed entry. */
function createEntryParser<T>(decode: EntryDecoder<T>): EntryDecoder<T | null> {
  return (memberId, encodedEntry) => {
    try {
      return decode(memberId, encodedEntry);
    } catch (error) {
      console.warn(`Skipped malformed directory entry ${memberId}`, error);
      return null;
    }
  };
}

export const parseDirectoryEntry = createEntryParser(decodeDirectoryEntry);
const parseIndexedMember = createEntryParser(decodeIndexedMember);

/** Entries stay encoded until a list needs them, and a change decodes only its own shard again. */
const parseShard = weakMapMemoize((entries: DirectoryEntries) =>
  compact(Object.keys(entries).map((id) => parseIndexedMember(id, entries[id] as string))),
);

/** Indexes the active and the inactive members, in alphabetical order. */
export const selectMemberSearchIndex = createSelector([selectShards], (shards = []) =>
  createDirectoryIndex(shards.flatMap((shard) => parseShard(shard))),
);
