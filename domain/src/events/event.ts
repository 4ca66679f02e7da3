import { z } from 'zod';
import { commentLockSchema } from '../feed/thread';
import { attachmentListSchema } from '../media/attachment';
import { coverSchema } from '../media/cover';
import { occupancySchema } from '../rsvps/allocation';
import { DEFAULT_RSVP_SETTINGS, rsvpSettingsSchema, rsvpStatusSchema } from '../rsvps/rsvp';
import { timestampSchema } from '../time';
import { eventSeriesSchema } from './recurrence';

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
  series: eventSeriesSchema.nullable().default(null),
  location: z.string(),
  /** Empty if there is none. */
  onlineUrl: z.string().default(''),
  description: z.string(),
  cover: coverSchema.nullable().default(null),
  attachments: attachmentListSchema.default([]),
  /** The members who uploaded `cover` and `attachments`. */
  uploaderIds: z.array(z.string()).default([]),
  commentCount: z.number().optional(),
  commentLock: commentLockSchema.optional(),
  createdBy: z.string(),
  /** The last editor of a text or an upload, whom a report names in place of `createdBy`. */
  editedBy: z.string().optional(),
  updatedAt: timestampSchema,
  /** The last edit or cancellation. Unlike `updatedAt`, no count or allocation moves it. */
  revisedAt: timestampSchema.optional(),
  cancelledAt: timestampSchema.nullable(),
  /** Set on the tombstone of a date that its series dropped. */
  deletedAt: timestampSchema.optional(),
  isPublicPreviewEnabled: z.boolean(),
  rsvpSettings: rsvpSettingsSchema.default(DEFAULT_RSVP_SETTINGS),
  /** `going` includes the waitlist. */
  rsvpCounts: z.record(rsvpStatusSchema, z.number()),
  /** Null without a capacity, and until the first allocation. */
  occupancy: occupancySchema.nullable().default(null),
});

/** Not named `Event`, which is a global type. */
export type OrganizationEvent = z.infer<typeof eventSchema>;

/** Returns the version of `event` in a calendar. An unmigrated event has no `revisedAt`. */
export function getRevisionTime({ revisedAt, updatedAt }: OrganizationEvent): number {
  return revisedAt ?? updatedAt;
}
