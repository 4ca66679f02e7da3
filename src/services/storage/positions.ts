import { z } from 'zod';

export const positionSchema = z.tuple([z.number(), z.string()]);
export const rangeSchema = z.object({ older: positionSchema, newer: positionSchema });

/** A time in epoch ms and a document id. Timestamps alone tie. */
export type Position = z.infer<typeof positionSchema>;
/** Includes both ends. */
export type Range = z.infer<typeof rangeSchema>;

export const FULL_RANGE: Range = { older: [-Number.MAX_VALUE, ''], newer: [Number.MAX_VALUE, ''] };
/** The id of a position that follows every document of its time. */
export const MAX_ID = '\uffff';

/** A null `timeField` orders by id alone. */
export function getPosition(document: { id: string }, timeField: string | null): Position {
  const fields: Record<string, unknown> = document;
  const timeMs = timeField && fields[timeField];
  return [typeof timeMs === 'number' ? timeMs : 0, document.id];
}

/** Orders `left` and `right` oldest first, as Firestore does. */
export function comparePositions(left: Position, right: Position): number {
  return left[0] - right[0] || (left[1] < right[1] ? -1 : Number(left[1] > right[1]));
}

export function isInRange(position: Position, { older, newer }: Range): boolean {
  return comparePositions(older, position) <= 0 && comparePositions(position, newer) <= 0;
}

/** Returns the `documents` whose `timeField` is in `range`, newest first. */
export function selectRange<TDocument extends { id: string }>(
  documents: TDocument[],
  timeField: string | null,
  range: Range,
): TDocument[] {
  return documents
    .map((document) => ({ document, position: getPosition(document, timeField) }))
    .filter(({ position }) => isInRange(position, range))
    .sort((left, right) => comparePositions(right.position, left.position))
    .map(({ document }) => document);
}

/** Adds `range` to the disjoint `ranges`, and merges those that it overlaps. */
export function addRange(ranges: Range[], range: Range): Range[] {
  const mergedRange = {
    older: (ranges.find((other) => isInRange(range.older, other)) ?? range).older,
    newer: (ranges.find((other) => isInRange(range.newer, other)) ?? range).newer,
  };
  return [...ranges.filter(({ older }) => !isInRange(older, mergedRange)), mergedRange];
}

/** Removes from `ranges` everything before `start`. */
export function truncateRanges(ranges: Range[], start: Position): Range[] {
  return ranges
    .filter(({ newer }) => comparePositions(newer, start) >= 0)
    .map((range) => (isInRange(start, range) ? { ...range, older: start } : range));
}
