import { z } from 'zod';
import type { Content } from './content';
import { attachmentListSchema } from './media/attachment';
import { DAY_MS, timestampSchema } from './time';

export const REVISION_RETENTION_DAYS = 7;

/** What a post, comment or message showed from `writtenAt` until `replacedAt`. */
export const contentVersionSchema = z.object({
  text: z.string(),
  attachments: attachmentListSchema,
  writtenAt: timestampSchema,
  replacedAt: timestampSchema,
});

/** A version that an edit or deletion replaced. No client reads it; a report copies it. */
export const revisionSchema = contentVersionSchema.extend({
  documentPath: z.string(),
  authorId: z.string(),
  groupId: z.string().nullable(),
  /** The post of a comment, whose deletion deletes the revision. Null for other content. */
  parentPostId: z.string().nullable().default(null),
  isDeletion: z.boolean(),
});

export type ContentVersion = z.infer<typeof contentVersionSchema>;

/** Returns false once the server no longer holds what a deletion replaced. */
export function isReportable({ deletedAt }: Pick<Content, 'deletedAt'>, nowMs: number): boolean {
  return deletedAt === null || nowMs - deletedAt < REVISION_RETENTION_DAYS * DAY_MS;
}
