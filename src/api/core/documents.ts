import { SECOND_MS, toTimestampParts } from '@clubroom/domain';
import {
  getDocFromServer,
  getDocsFromServer,
  queryEqual,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';
import { withTimeout } from './withTimeout';

/** Production Firestore rejects a client query with a higher `limit`; the emulator does not. */
export const MAX_QUERY_LIMIT = 10_000;

/** `updatedAt` is request time, so a write can commit this long after one with a later timestamp. */
export const CHANGE_OVERLAP_MS = 5 * SECOND_MS;

export type WithId<TFields> = TFields & { id: string };

/** Returns the data of `snapshot` with its id, or null if it is missing or malformed. */
function parseDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null {
  const data = snapshot.data({ serverTimestamps: 'estimate' });
  if (data === undefined) return null;
  const result = schema.safeParse({ ...data, id: snapshot.id });
  if (result.success) return result.data;
  console.warn(`Skipped malformed document ${snapshot.ref.path}: ${result.error.message}`);
  return null;
}

/** The cache identifies a document by its id, also if `schema` omits it. */
export function parseWithId<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): WithId<T> | null {
  const fields = parseDocument(snapshot, schema);
  return fields === null ? null : { ...fields, id: snapshot.id };
}

/** Parses `snapshots` and omits the malformed. */
export function parseDocuments<T>(snapshots: DocumentSnapshot[], schema: z.ZodType<T>): T[] {
  return snapshots
    .map((snapshot) => parseDocument(snapshot, schema))
    .filter((data) => data !== null);
}

/** Reads `reference` from the server once, with a timeout. */
export async function readDocument<T>(
  reference: DocumentReference,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return parseDocument(await withTimeout(getDocFromServer(reference)), schema);
}

/** Runs `query` on the server once, with a timeout. */
export async function readQuery<T>(query: Query, schema: z.ZodType<T>): Promise<T[]> {
  return parseDocuments((await withTimeout(getDocsFromServer(query))).docs, schema);
}

export function areQueriesEqual(left: Query[], right: Query[]): boolean {
  return (
    left.length === right.length &&
    left.every((query, index) => queryEqual(query, right[index] as Query))
  );
}

export function toTimestamp(epochMs: number): Timestamp {
  const { seconds, nanoseconds } = toTimestampParts(epochMs);
  return new Timestamp(seconds, nanoseconds);
}
