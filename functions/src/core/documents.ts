import { MAX_IN_FILTER_SIZE, toTimestampParts } from '@clubroom/domain';
import { chunk, uniq } from 'es-toolkit';
import {
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type SetOptions,
  type Transaction,
} from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import type { z } from 'zod';

const READ_BATCH_SIZE = 500;

/** A `Transaction` or a `WriteBatch`. */
export interface AtomicWriter {
  create: (reference: DocumentReference, data: DocumentData) => unknown;
  set: (reference: DocumentReference, data: DocumentData, options: SetOptions) => unknown;
  update: (reference: DocumentReference, data: DocumentData) => unknown;
}

/** One write, as a trigger receives it. A creation's `before` and a deletion's `after` do not exist. */
export type DocumentChange = Record<'before' | 'after', DocumentSnapshot>;

/** Returns the data of `snapshot` with its id, or null if it is missing or malformed. */
export function parseDocument<T>(
  snapshot: DocumentSnapshot | undefined,
  schema: z.ZodType<T>,
): T | null {
  if (!snapshot?.exists) return null;
  const result = schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.data;
  warn(`Skipped malformed document ${snapshot.ref.path}: ${result.error.message}`);
  return null;
}

/** Parses `snapshots` and omits the missing and the malformed. */
export function parseDocuments<T>(snapshots: DocumentSnapshot[], schema: z.ZodType<T>): T[] {
  return snapshots
    .map((snapshot) => parseDocument(snapshot, schema))
    .filter((data) => data !== null);
}

/** Reads each of `paths` once. Unlike `getAll`, it accepts none. */
export async function readSnapshots(
  firestore: Firestore,
  paths: string[],
  reader: Firestore | Transaction = firestore,
): Promise<DocumentSnapshot[]> {
  const snapshots: DocumentSnapshot[] = [];
  for (const batchPaths of chunk(uniq(paths), READ_BATCH_SIZE))
    snapshots.push(...(await reader.getAll(...batchPaths.map((path) => firestore.doc(path)))));
  return snapshots;
}

/** Reads each of `paths` once, and omits the missing and the malformed. */
export async function readDocuments<T>(
  firestore: Firestore,
  paths: string[],
  schema: z.ZodType<T>,
  reader: Firestore | Transaction = firestore,
): Promise<T[]> {
  return parseDocuments(await readSnapshots(firestore, paths, reader), schema);
}

/** Reads the matches of `query` whose `field` holds one of `values`, in any number of `in` filters. */
export async function readByFieldValues(
  query: Query,
  field: string,
  values: string[],
  transaction?: Transaction,
): Promise<QueryDocumentSnapshot[]> {
  const results = await Promise.all(
    chunk(values, MAX_IN_FILTER_SIZE).map((valueChunk) => {
      const chunkQuery = query.where(field, 'in', valueChunk);
      return transaction?.get(chunkQuery) ?? chunkQuery.get();
    }),
  );
  return results.flatMap(({ docs }) => docs);
}

/** Rethrows `error` unless a `create` failed because its document exists. */
export function ignoreAlreadyExists(error: unknown): void {
  if ((error as { code?: unknown }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
}

export function toTimestamp(epochMs: number): Timestamp {
  const { seconds, nanoseconds } = toTimestampParts(epochMs);
  return new Timestamp(seconds, nanoseconds);
}
