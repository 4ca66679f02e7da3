import { z } from 'zod';
import { DAY_MS, timestampSchema } from './time';

/** Bounds how long an audience that gets no notifications keeps a deleted token. */
export const QUERY_CACHE_RETENTION_MS = 90 * DAY_MS;

/** A range of the stored result of a query on an audience's devices or mutes, or on the roster. */
export const queryCacheShardSchema = z.object({
  cacheKey: z.string(),
  /** Null for the whole organization. */
  groupId: z.string().nullable(),
  /** The entries as gzipped JSON. */
  bytes: z.instanceof(Uint8Array),
  updatedAt: timestampSchema,
});
