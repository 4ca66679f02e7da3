import { z } from 'zod';

export const attachmentSchema = z.object({
  id: z.string(),
  kind: z.enum(['photo', 'video', 'file']),
  url: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  fileName: z.string(),
  order: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  thumbnailUrl: z.string().nullable(),
});

/** An attachment of a draft or queued message. `url` is null until its upload completes. */
export const draftAttachmentSchema = attachmentSchema.extend({
  url: z.string().nullable(),
  localUri: z.string().nullable(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type DraftAttachment = z.infer<typeof draftAttachmentSchema>;
