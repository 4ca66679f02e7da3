/** A position in a list ordered by `(createdAt, id)`. Timestamps alone tie. */
export interface Cursor {
  createdAt: number;
  id: string;
}

/** Orders `left` and `right` oldest first, as Firestore does. */
export function compareCursors(left: Cursor, right: Cursor): number {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : Number(left.id > right.id));
}

/** Returns true if `cursor` is later than `otherCursor`. Null precedes every cursor. */
export function isCursorAfter(cursor: Cursor, otherCursor: Cursor | null): boolean {
  return otherCursor === null || compareCursors(cursor, otherCursor) > 0;
}
