import { z } from 'zod';
import { timestampSchema } from '../time';

export const RSVP_STATUSES = ['going', 'maybe', 'no'] as const;

const rsvpStatusSchema = z.enum(RSVP_STATUSES);

export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  /** IANA name of the zone in which the event takes place. */
  timezone: z.string(),
  location: z.string(),
  description: z.string(),
  createdBy: z.string(),
  updatedAt: timestampSchema,
  cancelledAt: timestampSchema.nullable(),
  isPublicPreviewEnabled: z.boolean(),
  rsvpCounts: z.record(rsvpStatusSchema, z.number()),
});

export const rsvpSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  memberId: z.string(),
  status: rsvpStatusSchema,
});

/** Not named `Event`, which is a global type. */
export type OrganizationEvent = z.infer<typeof eventSchema>;
export type Rsvp = z.infer<typeof rsvpSchema>;
export type RsvpStatus = z.infer<typeof rsvpStatusSchema>;
