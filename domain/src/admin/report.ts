import { z } from 'zod';
import { contentPathSchema } from '../content';
import { attachmentListSchema } from '../media/attachment';
import { contentVersionSchema } from '../revision';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';

export const RESOLVED_REPORT_RETENTION_DAYS = 90;
/** Keeps a report with the largest versions within the size of a document. */
export const MAX_REPORTED_VERSION_COUNT = 12;

export const reportReasonSchema = z.enum([
  'spam',
  'harassment',
  'inappropriate',
  'impersonation',
  'other',
]);

export const reportablePathSchema = z.union([
  contentPathSchema,
  z.string().regex(/^(members\/|events\/|channels\/mp_)[\da-f-]{36}$/),
]);

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  details: createTextSchema(),
  /** Withholds a report on a group's content from that group's admins and moderators. */
  isOrganizationOnly: z.boolean().optional(),
});

/** The fields that the organization's report and a group's copy of it share. */
export const reportedContentSchema = z.object({
  id: z.string(),
  documentPath: z.string(),
  /** The reported member. */
  authorId: z.string(),
  reason: reportReasonSchema,
  details: z.string(),
  /** The content's last version when it was reported. For a profile: the name, bio and fields. */
  text: z.string(),
  attachments: attachmentListSchema,
  /** Set for an event, whose uploads can come from members other than `authorId`. */
  uploaderIds: z.array(z.string()).optional(),
  /** What edits had replaced by then, oldest first. */
  earlierVersions: z.array(contentVersionSchema).default([]),
  /** True if the content was already deleted when it was reported. */
  isContentDeleted: z.boolean().default(false),
  createdAt: timestampSchema,
});

export const reportSchema = reportedContentSchema.extend({
  reporterId: z.string(),
  resolvedAt: timestampSchema.nullable().default(null),
  resolvedBy: z.string().nullable().default(null),
  /** The resolution. With neither flag set, the report was dismissed. */
  isContentRemoved: z.boolean().default(false),
  isAuthorSuspended: z.boolean().default(false),
});

/** The copy of an open report for a group's admins and moderators, which omits the reporter. */
export const groupReportSchema = reportedContentSchema.extend({
  groupId: z.string(),
  reportId: z.string(),
});

export type GroupReport = z.infer<typeof groupReportSchema>;
export type ReportForm = z.infer<typeof reportFormSchema>;
export type Report = z.infer<typeof reportSchema>;
export type ReportStatus = 'open' | 'resolved';
type ReportedContentType = 'post' | 'comment' | 'message' | 'profile' | 'chat' | 'event';

export function getReportedContentType(documentPath: string): ReportedContentType {
  if (documentPath.startsWith('posts/')) return 'post';
  if (documentPath.startsWith('comments/')) return 'comment';
  if (documentPath.startsWith('events/')) return 'event';
  if (documentPath.startsWith('members/')) return 'profile';
  return documentPath.includes('/messages/') ? 'message' : 'chat';
}
