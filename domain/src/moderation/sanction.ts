import { z } from 'zod';
import { createTextSchema } from '../text';
import { DAY_MS, HOUR_MS, timestampSchema, WEEK_MS } from '../time';

export const MAX_SANCTION_REASON_LENGTH = 300;
/** A sanction can remove what its target wrote in the group during this time. */
export const RECENT_CONTENT_WINDOW_MS = DAY_MS;

export const sanctionTypeSchema = z.enum(['warning', 'pause', 'ban']);
export const pauseDurationSchema = z.enum(['hour', 'day', 'week']);

export const PAUSE_DURATIONS_MS: Record<z.infer<typeof pauseDurationSchema>, number> = {
  hour: HOUR_MS,
  day: DAY_MS,
  week: WEEK_MS,
};

export const sanctionFormSchema = z.object({
  type: sanctionTypeSchema,
  /** Ignored unless `type` is `pause`. */
  duration: pauseDurationSchema,
  reason: createTextSchema(MAX_SANCTION_REASON_LENGTH).min(1, 'reason_required'),
  shouldRemoveContent: z.boolean(),
});

export const groupPauseSchema = z.object({ endsAt: timestampSchema, reason: z.string() });

/** What the target of a sanction is shown, until they acknowledge it. */
export const sanctionNoticeSchema = z.object({
  id: z.string(),
  type: sanctionTypeSchema,
  groupId: z.string(),
  /** A copy, because a member who is banned from a hidden group cannot read it. */
  groupName: z.string(),
  reason: z.string(),
  isContentRemoved: z.boolean(),
});

export type SanctionForm = z.infer<typeof sanctionFormSchema>;
export type GroupPause = z.infer<typeof groupPauseSchema>;
export type SanctionNotice = z.infer<typeof sanctionNoticeSchema>;
