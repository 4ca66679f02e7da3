import {
  countMentions,
  createMentionToken,
  MAX_MENTION_COUNT,
  resolveMentions,
  splitMentions,
  type GetMemberName,
  type MentionSegment,
} from './mentions';

/** An "@" that is no part of an address, and up to three words. Chinese has no space before it. */
const QUERY_PATTERN = /(?:^|[^\w.+/@-])@((?:[^\s@]+ ?){0,3})$/;
/** Bounds the text that `QUERY_PATTERN` scans at each keystroke. */
const MAX_QUERY_LENGTH = 40;

/** UTF-16 offsets in the displayed text, where a mention is a name. `end` is exclusive. */
interface DisplayRange {
  start: number;
  end: number;
}

interface TextEdit extends DisplayRange {
  insertedText: string;
}

export interface MentionQuery extends DisplayRange {
  /** What follows the "@" at `start`. */
  text: string;
}

type DisplaySegment = MentionSegment & DisplayRange & { displayText: string };

function listDisplaySegments(storedText: string, getName: GetMemberName): DisplaySegment[] {
  let end = 0;
  return splitMentions(storedText).map((segment) => {
    const displayText = resolveMentions(segment.text, getName);
    end += displayText.length;
    return { ...segment, displayText, start: end - displayText.length, end };
  });
}

/** Deleting part of a mention deletes all of it. Typing into one turns it into plain text. */
function applyEdit(segments: DisplaySegment[], { start, end, insertedText }: TextEdit): string {
  const sliceStoredText = (from: number, to: number): string =>
    segments
      .filter((segment) => segment.end > from && segment.start < to)
      .map((segment) => {
        if (segment.start >= from && segment.end <= to) return segment.text;
        if (segment.memberId !== null && insertedText === '') return '';
        return segment.displayText.slice(Math.max(from - segment.start, 0), to - segment.start);
      })
      .join('');
  return sliceStoredText(0, start) + insertedText + sliceStoredText(end, Infinity);
}

function countMatches(maxCount: number, isMatch: (index: number) => boolean): number {
  let count = 0;
  while (count < maxCount && isMatch(count)) count++;
  return count;
}

/** Repeated characters make the position of an edit ambiguous. The last position comes first. */
function listPossibleEdits(before: string, after: string): [TextEdit, ...TextEdit[]] {
  const maxCount = Math.min(before.length, after.length);
  const prefixLength = countMatches(maxCount, (index) => before[index] === after[index]);
  const suffixLength = countMatches(
    maxCount,
    (index) => before[before.length - 1 - index] === after[after.length - 1 - index],
  );
  const createEdit = (start: number): TextEdit => {
    const keptLength = Math.min(suffixLength, maxCount - start);
    const insertedText = after.slice(start, after.length - keptLength);
    return { start, end: before.length - keptLength, insertedText };
  };
  const overlap = Math.min(prefixLength + suffixLength - maxCount, MAX_QUERY_LENGTH);
  return [
    createEdit(prefixLength),
    ...Array.from({ length: overlap }, (_, index) => createEdit(prefixLength - 1 - index)),
  ];
}

/**
 * Returns the stored text for `displayText`, the input's value after one edit of `storedText`, and
 * the offset in `displayText` at which that edit ends.
 */
export function applyDisplayText(
  storedText: string,
  displayText: string,
  getName: GetMemberName,
): { text: string; caretIndex: number } {
  const segments = listDisplaySegments(storedText, getName);
  const isInsideMention = (index: number): boolean =>
    segments.some(({ memberId, start, end }) => memberId !== null && start < index && index < end);
  const edits = listPossibleEdits(resolveMentions(storedText, getName), displayText);
  const edit =
    edits.find(({ start, end }) => !isInsideMention(start) && !isInsideMention(end)) ?? edits[0];
  return { text: applyEdit(segments, edit), caretIndex: edit.start + edit.insertedText.length };
}

/** Returns the name that is being typed at `caretIndex` of the displayed text, if any. */
export function findMentionQuery(
  storedText: string,
  caretIndex: number,
  getName: GetMemberName,
): MentionQuery | null {
  const segment = listDisplaySegments(storedText, getName).find(
    ({ start, end }) => start < caretIndex && caretIndex <= end,
  );
  if (segment?.memberId !== null || countMentions(storedText) >= MAX_MENTION_COUNT) return null;
  const precedingText = segment.text.slice(0, caretIndex - segment.start);
  const atIndex = precedingText.lastIndexOf('@');
  if (atIndex < 0 || precedingText.length - atIndex > MAX_QUERY_LENGTH) return null;
  const text = QUERY_PATTERN.exec(precedingText.slice(Math.max(atIndex - 1, 0)))?.[1];
  return text === undefined ? null : { text, start: caretIndex - text.length - 1, end: caretIndex };
}

/** Returns `storedText` with a mention of `memberId` in place of `query`. */
export function insertMention(
  storedText: string,
  query: MentionQuery,
  memberId: string,
  getName: GetMemberName,
): string {
  const isSpaceNext = resolveMentions(storedText, getName)[query.end] === ' ';
  const insertedText = createMentionToken(memberId) + (isSpaceNext ? '' : ' ');
  return applyEdit(listDisplaySegments(storedText, getName), { ...query, insertedText });
}
