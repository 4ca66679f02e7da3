import { z } from 'zod';
import { DAY_MS, timestampSchema } from '../time';

export const DELETION_PERIOD_DAYS = 30;

export const deletionRequestSchema = z.object({
  /** The member's id. */
  id: z.string(),
  deletionRequestedAt: timestampSchema,
  shouldDeleteContent: z.boolean(),
  /** Set by the first step of the deletion, after which it cannot be cancelled. */
  startedAt: timestampSchema.nullable().default(null),
  /** Until then, a run of the deletion excludes any other. */
  lockedUntil: timestampSchema.optional(),
});

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** Returns the time (epoch ms) by which `request` must be carried out. */
export function getDeletionDueAt(request: DeletionRequest): number {
  return request.deletionRequestedAt + DELETION_PERIOD_DAYS * DAY_MS;
}

export function countRemainingDeletionDays(request: DeletionRequest, nowMs: number): number {
  return Math.max(0, Math.round((getDeletionDueAt(request) - nowMs) / DAY_MS));
}

/** The public page on which a member requests deletion without the app. */
export const DELETION_PAGE_PATH = '/delete-account';

export function getDeletionPageUrl(linkBaseUrl: string): string {
  return linkBaseUrl + DELETION_PAGE_PATH;
}
