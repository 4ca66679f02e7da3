import {
  createDirectoryIndex,
  decodeDirectoryEntry,
  decodeIndexedMember,
  type DirectoryEntries,
} from '@clubroom/domain';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit/array/compact';
import { membersApi } from '../../api/members.api';
import type { RootState } from '../../reducers';
import { createLiveSelector } from '../liveQueries';

export const selectDirectory = createLiveSelector(membersApi.endpoints.getDirectory);

export function selectShards(state: RootState): DirectoryEntries[] | undefined {
  return selectDirectory(state).value;
}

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
