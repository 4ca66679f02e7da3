import { z } from 'zod';
import { contentPathSchema } from '../content';
import { attachmentSchema } from '../media/attachment';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';

export const reportReasonSchema = z.enum([
  'spam',
  'harassment',
  'inappropriate',
  'impersonation',
  'other',
]);

export const reportablePathSchema = z.union([
  contentPathSchema,
  z.string().regex(/^members\/[\da-f-]{36}$/),
]);

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  details: createTextSchema(),
});

/** A report exists only until it is resolved, so the copy of private content is short-lived. */
export const reportSchema = z.object({
  id: z.string(),
  documentPath: z.string(),
  /** The reported member. */
  authorId: z.string(),
  reporterId: z.string(),
  reason: reportReasonSchema,
  details: z.string(),
  /** The content when it was reported. For a profile: the display name, then the bio. */
  text: z.string(),
  attachments: z.array(attachmentSchema),
  createdAt: timestampSchema,
});

export type ReportForm = z.infer<typeof reportFormSchema>;
export type Report = z.infer<typeof reportSchema>;
type ReportedContentType = 'post' | 'comment' | 'message' | 'profile';

export function getReportedContentType(documentPath: string): ReportedContentType {
  if (documentPath.startsWith('posts/')) return 'post';
  if (documentPath.startsWith('comments/')) return 'comment';
  return documentPath.startsWith('members/') ? 'profile' : 'message';
}
