import {
  applyMemberChanges,
  decodeDirectoryEntry,
  encodeDirectoryEntry,
  getDirectoryShardIndex,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_MEMBER_COUNT,
  normalizeSearchText,
} from '@clubroom/domain';
import { countBy } from 'es-toolkit';
import fc from 'fast-check';
import { MAX_CACHE_ENTRY_LENGTH } from '../../../src/services/storage/OfflineCache';
import { buildMediaUrl } from '../../builders/attachment';
import { buildDirectory, buildMember } from '../../builders/member';

describe('directory entries', () => {
  it('round-trips the listed fields and omits the bio', () => {
    const member = buildMember({
      displayName: 'Ada "Q" \\ Sample',
      photoUrl: buildMediaUrl(),
      bio: 'Not listed',
      badges: ['admin', 'company'],
      status: 'inactive',
      joinYear: 1998,
      joinedAt: Date.UTC(1998, 0, 1),
      createdAt: Date.UTC(2027, 0, 7),
    });
    const { id, displayName, photoUrl, badges, status, joinedAt } = member;

    expect(decodeDirectoryEntry(id, encodeDirectoryEntry(member))).toEqual({
      id,
      displayName,
      normalizedName: normalizeSearchText(displayName),
      photoUrl,
      badges,
      status,
      joinedAt,
      isJoinYearOnly: true,
      isUnlisted: false,
    });
  });

  it('stores a profile photo without the member id, and decodes it with or without', () => {
    const { id } = buildMember();
    const photoUrl = buildMediaUrl(id, 'avatars');
    const encodedEntry = encodeDirectoryEntry(buildMember({ id, photoUrl }));

    expect(encodedEntry).not.toContain(id);
    expect(decodeDirectoryEntry(id, encodedEntry).photoUrl).toBe(photoUrl);
    expect(decodeDirectoryEntry(id, `["Ada","${photoUrl}",[],true,0,false]`).photoUrl).toBe(
      photoUrl,
    );
  });

  it('accepts elements that a later version appends, and rejects a malformed entry', () => {
    expect(decodeDirectoryEntry('id', '["Ada",null,[],true,0,false,"later"]').displayName).toBe(
      'Ada',
    );
    expect(() => decodeDirectoryEntry('id', '[null]')).toThrow();
  });

  it('keeps the fullest shard within the document and cache limits at the member limit', () => {
    const memberIds = fc.sample(fc.noBias(fc.uuid({ version: 4 })), {
      seed: 1,
      numRuns: MAX_MEMBER_COUNT,
    });
    const entryCount = Math.max(...Object.values(countBy(memberIds, getDirectoryShardIndex)));
    const member = buildMember({
      displayName: '😀'.repeat(MAX_DISPLAY_NAME_LENGTH),
      photoUrl: buildMediaUrl(undefined, 'avatars'),
      badges: ['admin', 'company'],
    });
    const storedEntry = JSON.stringify({ [member.id]: encodeDirectoryEntry(member) });

    expect(entryCount * Buffer.byteLength(storedEntry)).toBeLessThan(1_000_000);
    expect(entryCount * storedEntry.length).toBeLessThan(MAX_CACHE_ENTRY_LENGTH);
  });
});

describe('applyMemberChanges', () => {
  const member = buildMember();
  const shards = buildDirectory([member]).value;

  it('returns the same shards if no listed field changed', () => {
    expect(applyMemberChanges(shards, [{ ...member, bio: 'Edited' }])).toBe(shards);
  });

  it('replaces only the shard of a renamed member', () => {
    const renamedMember = { ...member, displayName: 'Ada Renamed' };
    const changedShards = applyMemberChanges(shards, [renamedMember]).filter(
      (shard) => !shards.includes(shard),
    );

    expect(changedShards).toEqual([{ [member.id]: encodeDirectoryEntry(renamedMember) }]);
  });

  it('removes a deleted member', () => {
    const nextShards = applyMemberChanges(shards, [
      { id: member.id, status: 'deleted', updatedAt: 1 },
    ]);

    expect(nextShards.flatMap(Object.keys)).toEqual([]);
  });
});
