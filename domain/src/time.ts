import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

interface TimestampParts {
  seconds: number;
  nanoseconds: number;
}

/** Returns epoch ms. The fraction holds Firestore's microseconds, so cursors lose no precision. */
export function toEpochMs({ seconds, nanoseconds }: TimestampParts): number {
  return seconds * SECOND_MS + nanoseconds / 1e6;
}

/** The exact inverse of `toEpochMs`. */
export function toTimestampParts(epochMs: number): TimestampParts {
  const seconds = Math.floor(epochMs / SECOND_MS);
  const microseconds = Math.min(Math.round((epochMs - seconds * SECOND_MS) * 1000), 999_999);
  return { seconds, nanoseconds: microseconds * 1000 };
}

/** Parses a `Timestamp` of either Firebase SDK, or its cached form, to epoch ms. */
export const timestampSchema = z.union([
  z.number(),
  z.object({ seconds: z.number(), nanoseconds: z.number() }).transform(toEpochMs),
]);
