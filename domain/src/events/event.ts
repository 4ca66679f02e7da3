import { z } from 'zod';
import { attachmentListSchema } from '../media/attachment';
import { coverSchema } from '../media/cover';
import { timestampSchema } from '../time';

export const RSVP_STATUSES = ['going', 'maybe', 'no'] as const;

const rsvpStatusSchema = z.enum(RSVP_STATUSES);

export const eventSchema = z.object({
  id: z.string(),
  /** Null for an event of the organization. */
  groupId: z.string().nullable().default(null),
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  /** IANA name of the zone in which the event takes place. */
  timezone: z.string(),
  /** If true, `startsAt` and the exclusive `endsAt` are midnights in `timezone`. */
  isAllDay: z.boolean().default(false),
  location: z.string(),
  /** Empty if there is none. */
  onlineUrl: z.string().default(''),
  description: z.string(),
  cover: coverSchema.nullable().default(null),
  attachments: attachmentListSchema.default([]),
  /** The members who uploaded `cover` and `attachments`. */
  uploaderIds: z.array(z.string()).default([]),
  createdBy: z.string(),
  /** The last editor, whom a report names in place of `createdBy`. */
  editedBy: z.string().optional(),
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
