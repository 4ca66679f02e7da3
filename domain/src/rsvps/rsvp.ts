import { z } from 'zod';
import { timestampSchema } from '../time';

export const RSVP_STATUSES = ['going', 'maybe', 'no'] as const;
export const MAX_EVENT_CAPACITY = 5000;
export const MAX_GUEST_COUNT = 5;
export const MAX_DEADLINE_HOURS = 28 * 24;

export const rsvpStatusSchema = z.enum(RSVP_STATUSES);

export const rsvpSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  memberId: z.string(),
  status: rsvpStatusSchema,
  guestCount: z.number().default(0),
  /** 0 for an RSVP of version 1.0.0, which other members cannot read. */
  answeredAt: timestampSchema.default(0),
  updatedAt: timestampSchema.default(0),
});

export const rsvpSettingsSchema = z.object({
  /** In seats. A member and each of their guests take one. */
  capacity: z.int().min(1).max(MAX_EVENT_CAPACITY).nullable(),
  maxGuestCount: z.int().min(0).max(MAX_GUEST_COUNT),
  /** Before the start, so that it applies to each date of a series and follows a postponement. */
  deadlineHours: z.int().min(1).max(MAX_DEADLINE_HOURS).nullable(),
  isAttendeeListHidden: z.boolean(),
});

export type Rsvp = z.infer<typeof rsvpSchema>;
export type RsvpStatus = z.infer<typeof rsvpStatusSchema>;
export type RsvpChoice = Pick<Rsvp, 'status' | 'guestCount'>;
export type RsvpSettings = z.infer<typeof rsvpSettingsSchema>;

export const DEFAULT_RSVP_SETTINGS: RsvpSettings = {
  capacity: null,
  maxGuestCount: 0,
  deadlineHours: null,
  isAttendeeListHidden: false,
};
