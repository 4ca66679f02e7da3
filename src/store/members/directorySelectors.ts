import {
  createSearchIndex,
  decodeDirectoryEntry,
  sortMembersByName,
  type DirectoryEntries,
  type DirectoryEntry,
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
const parseShard = weakMapMemoize((entries: DirectoryEntries) =>
  compact(Object.keys(entries).map((id) => parseDirectoryEntry(id, entries[id] as string))),
);

/** Selects every member, also the inactive and the unlisted, in alphabetical order. */
export const selectMembers = createSelector([selectShards], (shards = []) =>
  sortMembersByName(shards.flatMap((shard) => parseShard(shard))),
);

export const selectMemberSearchIndex = createSelector([selectMembers], (members) =>
  createSearchIndex(members, ({ displayName }) => displayName),
);
