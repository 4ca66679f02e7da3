import { z } from 'zod';
import { attachmentSchema, orderAttachments } from '../media/attachment';
import { createTextSchema } from '../text';

/** Accepts the draft of a post or comment that is within the limit, uploaded and not empty. */
export const contentInputSchema = z
  .object({
    text: createTextSchema(),
    attachments: z.array(attachmentSchema).overwrite(orderAttachments),
  })
  .refine(({ text, attachments }) => text !== '' || attachments.length > 0);

export type ContentInput = z.infer<typeof contentInputSchema>;
