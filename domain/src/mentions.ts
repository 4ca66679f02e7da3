import { uniq } from 'es-toolkit/array/uniq';
import { countCodePoints } from './text';

export const MAX_MENTION_COUNT = 20;
/** The nil UUID, in place of a member's id, mentions the whole group. Only its admins may use it. */
export const EVERYONE_MENTION_ID = '00000000-0000-0000-0000-000000000000';

const TOKEN_PREFIX = '<@';
const TOKEN_PATTERN = /<@([\da-f-]{36})>/g;
const CHARACTER_PATTERN = /<@[\da-f-]{36}>|[^]/gu;

export type GetMemberName = (memberId: string) => string;

/** A run of stored text: one mention token, or the plain text between two. */
export interface MentionSegment {
  text: string;
  memberId: string | null;
}

/** Returns what stored text holds in place of the name of `memberId`. */
export function createMentionToken(memberId: string): string {
  return `${TOKEN_PREFIX}${memberId}>`;
}

/** A quick test, which lets most texts skip parsing and the directory. */
export function mayHaveMentions(text: string): boolean {
  return text.includes(TOKEN_PREFIX);
}

export function splitMentions(text: string): MentionSegment[] {
  return text
    .split(TOKEN_PATTERN)
    .map((part, index) =>
      index % 2 === 0
        ? { text: part, memberId: null }
        : { text: createMentionToken(part), memberId: part },
    )
    .filter((segment) => segment.text !== '');
}

export function countMentions(text: string): number {
  return text.match(TOKEN_PATTERN)?.length ?? 0;
}

/** Returns the first `MAX_MENTION_COUNT` distinct members whom `text` mentions. */
export function listMentionIds(text: string): string[] {
  const memberIds = splitMentions(text).flatMap(({ memberId }) => memberId ?? []);
  return uniq(memberIds).slice(0, MAX_MENTION_COUNT);
}

/** `listMentionIds` without `EVERYONE_MENTION_ID`. */
export function listMentionedMemberIds(text: string): string[] {
  return listMentionIds(text).filter((id) => id !== EVERYONE_MENTION_ID);
}

/** Returns `text` as members read it, with "@" and the current name for each token. */
export function resolveMentions(text: string, getName: GetMemberName): string {
  return mayHaveMentions(text)
    ? text.replace(TOKEN_PATTERN, (_token, memberId: string) => `@${getName(memberId)}`)
    : text;
}

/** `truncateText` for stored text. A token counts as one character, so none is cut. */
export function truncateContent(text: string, maxLength: number): string {
  const characters = text.match(CHARACTER_PATTERN) ?? [];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** Counts code points, and one for each of the first `MAX_MENTION_COUNT` tokens. */
export function countContentLength(text: string): number {
  let mentionCount = 0;
  return countCodePoints(
    text.replace(TOKEN_PATTERN, (token) => (++mentionCount <= MAX_MENTION_COUNT ? '@' : token)),
  );
}
