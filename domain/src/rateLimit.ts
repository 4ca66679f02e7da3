import { z } from 'zod';
import { MINUTE_MS, timestampSchema } from './time';

export const rateLimitSchema = z.object({ count: z.number(), expiresAt: timestampSchema });

/** Rounds `retryAfterMs` up, so that a retry after the stated time succeeds. */
export function toRetryMinutes(retryAfterMs: number): number {
  return Math.max(1, Math.ceil(retryAfterMs / MINUTE_MS));
}
