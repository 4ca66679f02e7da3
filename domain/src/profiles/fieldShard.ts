import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';
import { timestampSchema } from '../time';

/** With the largest tags in four-byte characters, this many entries are 0.96 MB. */
export const MEMBERS_PER_FIELD_SHARD = 750;

/** The values of one published field. Any other field's shards are empty, and none is deleted. */
export const fieldShardSchema = z.object({
  id: z.string(),
  fieldId: z.string(),
  /** `FieldEntries` as JSON. The Firestore SDK decodes one string many times faster than a map. */
  entries: z.string(),
  updatedAt: timestampSchema,
});

export const fieldShardStateSchema = z.object({
  /** The number of members who were ever assigned a shard. They fill the shards in order. */
  assignedCount: z.number().default(0),
  /** Field id → the next shard index of its unfinished publishing. */
  publishingCursors: z.record(z.string(), z.number()).default({}),
});

export type FieldShard = z.infer<typeof fieldShardSchema>;
export type FieldShardState = z.infer<typeof fieldShardStateSchema>;
/** Member id → their values of one field. */
export type FieldEntries = Record<string, string[]>;

/** Throws if `entries` is malformed. */
export function decodeFieldEntries(entries: string): FieldEntries {
  const decoded: unknown = JSON.parse(entries);
  if (!isPlainObject(decoded)) throw new TypeError('entries must be a JSON object');
  return decoded;
}
