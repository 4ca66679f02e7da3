import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { contentTextSchema } from '../content';
import { idSchema } from '../id';
import { MAX_TEXT_LENGTH } from '../limits';
import { ATTACHMENT_LIMITS, boundedAttachmentSchema, orderAttachments } from '../media/attachment';
import { coverSchema } from '../media/cover';
import { headlineSchema } from './news';

export const NEWS_ERROR_CODES = [
  'invalid_publish_time',
  'too_many_scheduled_news',
  'news_not_scheduled',
  'mail_disabled',
] as const;

const scheduledFieldsSchema = z
  .object({
    headline: headlineSchema,
    cover: coverSchema.nullable(),
    text: contentTextSchema,
    attachments: z
      .array(boundedAttachmentSchema)
      .refine((attachments) =>
        Object.entries(ATTACHMENT_LIMITS.post).every(
          ([kind, maxCount]) => attachments.filter((file) => file.kind === kind).length <= maxCount,
        ),
      )
      .overwrite(orderAttachments),
    isOfficialNotice: z.boolean(),
    isPublicPreviewEnabled: z.boolean(),
    /** Epoch ms. */
    publishAt: z.number(),
  })
  .refine(({ text, attachments }) => text !== '' || attachments.length > 0);

export const newsCallables = {
  /** Replaces the caller's scheduled news `postId`, or for null creates one. */
  saveScheduledNews: {
    access: 'organizationAdmin',
    input: z.object({
      postId: idSchema.nullable(),
      /** The id of the draft, which is not a UUID. The server uses only its hash. */
      idempotencyKey: z.string().min(1).max(MAX_TEXT_LENGTH),
      fields: scheduledFieldsSchema,
    }),
    output: z.null(),
  },
  /** Publishes it now, or deletes it. Any admin may, because its author can be away. */
  resolveScheduledNews: {
    access: 'organizationAdmin',
    input: z.object({ postId: idSchema, resolution: z.enum(['published', 'deleted']) }),
    output: z.null(),
  },
} satisfies CallableContracts;
