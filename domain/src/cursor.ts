/** A position in a list ordered by `(createdAt, id)`. Timestamps alone tie. */
export interface Cursor {
  createdAt: number;
  id: string;
}

/** Orders `left` and `right` oldest first, as Firestore does. */
export function compareCursors(left: Cursor, right: Cursor): number {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : Number(left.id > right.id));
}
