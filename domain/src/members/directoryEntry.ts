import { normalizeSearchText } from '../search/normalizeSearchText';
import { hasJoinYearOnly } from './joinDate';
import { badgeSchema, type Badge, type Member } from './member';

/** Matches the scheme of a `photoUrl` that was stored without its `getPhotoPrefix`. */
const SHORT_URL_SCHEME_PATTERN = /^\w+:(?!\/)/;

/** The part of a member that every device holds. */
export interface DirectoryEntry extends Pick<
  Member,
  'id' | 'displayName' | 'photoUrl' | 'badges' | 'status' | 'joinedAt' | 'isUnlisted'
> {
  isJoinYearOnly: boolean;
  /** `displayName` after `normalizeSearchText`. */
  normalizedName: string;
}

/** Later versions may append elements. */
type EntryTuple = [
  displayName: string,
  photoUrl: string | null,
  badges: unknown[],
  isActive: boolean,
  joinedAt: number,
  isJoinYearOnly: boolean,
  isUnlisted?: true,
];

/** A zod tuple costs more than the rest of opening the directory together. */
function isEntryTuple(value: unknown): value is EntryTuple {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'string' &&
    (typeof value[1] === 'string' || value[1] === null) &&
    Array.isArray(value[2]) &&
    typeof value[3] === 'boolean' &&
    typeof value[4] === 'number' &&
    typeof value[5] === 'boolean'
  );
}

function isBadge(value: unknown): value is Badge {
  return badgeSchema.safeParse(value).success;
}

/** Omitting this from each `photoUrl` makes a shard up to a quarter smaller. */
function getPhotoPrefix(memberId: string): string {
  return `//avatars/${memberId}/`;
}

/** The Firestore SDK decodes one string many times faster than a map of the same fields. */
export function encodeDirectoryEntry(member: Omit<Member, 'updatedAt'>): string {
  const tuple: EntryTuple = [
    member.displayName,
    member.photoUrl?.replace(getPhotoPrefix(member.id), '') ?? null,
    member.badges,
    member.status === 'active',
    Math.floor(member.joinedAt),
    hasJoinYearOnly(member),
  ];
  return JSON.stringify(member.isUnlisted ? [...tuple, true] : tuple);
}

/** Throws if `encodedEntry` is malformed. */
export function decodeDirectoryEntry(id: string, encodedEntry: string): DirectoryEntry {
  const tuple: unknown = JSON.parse(encodedEntry);
  if (!isEntryTuple(tuple)) throw new TypeError(`encodedEntry of member ${id} is malformed`);
  const [displayName, photoUrl, badges, isActive, joinedAt, isJoinYearOnly, isUnlisted] = tuple;
  return {
    id,
    displayName,
    normalizedName: normalizeSearchText(displayName),
    photoUrl:
      photoUrl?.replace(SHORT_URL_SCHEME_PATTERN, (scheme) => scheme + getPhotoPrefix(id)) ?? null,
    badges: badges.filter(isBadge),
    status: isActive ? 'active' : 'inactive',
    joinedAt,
    isJoinYearOnly,
    isUnlisted: isUnlisted === true,
  };
}
