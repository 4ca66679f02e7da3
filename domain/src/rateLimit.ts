import { z } from 'zod';
import { MINUTE_MS, timestampSchema } from './time';

export const rateLimitSchema = z.object({ count: z.number(), expiresAt: timestampSchema });

/** Rounds `retryAfterMs` up, so that a retry after the stated time succeeds. */
export function toRetryMinutes(retryAfterMs: number): number {
  return Math.max(1, Math.ceil(retryAfterMs / MINUTE_MS));
}

export const WRITE_WINDOW_MS = 5 * MINUTE_MS;
export const WRITING_PAUSE_MS = 2 * MINUTE_MS;

/** Reaching one of these within `WRITE_WINDOW_MS` pauses the member's writing. */
export const MAX_WRITES_PER_WINDOW = {
  message: 300,
  reaction: 300,
  vote: 300,
  comment: 100,
  edit: 100,
  rsvp: 100,
  post: 50,
};

export type WriteKind = keyof typeof MAX_WRITES_PER_WINDOW;

export const MAX_COMMENT_LOCK_CHANGES_PER_HOUR = 60;
export const MAX_PROFILE_SAVES_PER_HOUR = 30;
/** Joins and join requests of one member for one group. */
export const MAX_GROUP_JOINS_PER_HOUR = 10;
