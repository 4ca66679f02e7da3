import { z } from 'zod';
import { timestampSchema } from '../time';

const SCHEDULED_JOB_NAMES = [
  'checkStorage',
  'retryNotifications',
  'sendQueuedMail',
  'enqueueUnreadDigest',
  'enqueueWeeklyDigest',
  'sendEventReminders',
  'publishDueNews',
  'completeDueDeletions',
  'sendDeletionReminder',
  'updateMemberships',
  'resumeGroupDeletions',
  'resumeRequestResolutions',
  'resumeAccessChanges',
  'applyDueAssignments',
  'resumeFieldPublishing',
  'deleteExpiredDocuments',
  'sweepUploads',
] as const;

const serviceNameSchema = z.enum(['mail', 'push', ...SCHEDULED_JOB_NAMES]);

/** The latest outcomes of an outside service or a scheduled job. */
export const serviceStatusSchema = z.object({
  succeededAt: timestampSchema.nullable().default(null),
  failedAt: timestampSchema.nullable().default(null),
});

export const serviceHealthSchema = z.object({
  name: serviceNameSchema,
  state: z.enum(['working', 'failing', 'overdue', 'unused']),
  succeededAt: z.number().nullable(),
  failedAt: z.number().nullable(),
});

export type ScheduledJobName = (typeof SCHEDULED_JOB_NAMES)[number];
export type ServiceHealth = z.infer<typeof serviceHealthSchema>;
