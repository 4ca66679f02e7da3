import {
  createFieldIndex,
  createSearchIndex,
  decodeDirectoryEntry,
  decodeFieldEntries,
  sortMembersByName,
  type DecodedFieldShard,
  type DirectoryEntries,
  type DirectoryEntry,
  type FieldShard,
  type ProfileField,
} from '@clubroom/domain';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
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

export const selectUnsortedMembers = createSelector([selectShards], (shards = []) =>
  shards.flatMap((shard) => parseShard(shard)),
);

/** Selects every member, also the inactive and the unlisted, in alphabetical order. */
const selectMembers = createSelector([selectUnsortedMembers], sortMembersByName);

export function isMemberListed({ status, isUnlisted }: DirectoryEntry): boolean {
  return status === 'active' && !isUnlisted;
}

export const selectListedMembers = createSelector([selectMembers], (members) =>
  members.filter(isMemberListed),
);

export const selectMemberSearchIndex = createSelector([selectMembers], (members) =>
  createSearchIndex(members, ({ displayName }) => displayName),
);

/** A malformed shard has no entries. */
export const parseFieldShard = weakMapMemoize(
  ({ id, fieldId, entries }: FieldShard): DecodedFieldShard => {
    try {
      return { fieldId, entries: decodeFieldEntries(entries) };
    } catch {
      // The error is not logged, because a parser's message quotes members' values.
      console.warn(`Skipped malformed field shard ${id}`);
      return { fieldId, entries: {} };
    }
  },
);

/** All callers share one index, and a change decodes only its own shard again. */
export const getFieldIndex = lruMemoize(
  (members: DirectoryEntry[], fields: ProfileField[], shards: FieldShard[]) =>
    createFieldIndex(
      members,
      fields,
      shards.map((shard) => parseFieldShard(shard)),
    ),
);
