import { compact } from 'es-toolkit/array/compact';
import moment from 'moment';
import { z } from 'zod';
import { contentSchema, type Content } from '../content';
import { MAX_TITLE_LENGTH } from '../limits';
import { coverSchema } from '../media/cover';
import { listAttachmentUrls } from '../media/mediaUrl';
import { createLineSchema } from '../text';
import { DAY_MS, timestampSchema } from '../time';

export const MAX_SCHEDULED_NEWS_COUNT = 50;
const MAX_SCHEDULE_DELAY_MS = 366 * DAY_MS;
const DEFAULT_PUBLISH_HOUR = 9;

export const headlineSchema = createLineSchema(MAX_TITLE_LENGTH);

/** Only news has these. The rules cannot check all of a cover, so a malformed one is ignored. */
export const newsFieldsSchema = z.object({
  headline: z.string().optional(),
  cover: coverSchema.nullish().catch(null),
});

/** At `publishAt` it becomes the post with the same id. */
export const scheduledNewsSchema = contentSchema.extend({
  ...newsFieldsSchema.shape,
  authorId: z.string(),
  isNews: z.literal(true).default(true),
  isOfficialNotice: z.boolean(),
  isPublicPreviewEnabled: z.boolean(),
  publishAt: timestampSchema,
  /** Why it was not published when due. It then waits for an admin. */
  holdReason: z.enum(['authorNotAdmin', 'mailDisabled']).nullable(),
});

export type NewsFields = z.infer<typeof newsFieldsSchema>;
export type ScheduledNews = z.infer<typeof scheduledNewsSchema>;

/** Returns the next day's morning in the device's time zone. */
export function getDefaultPublishTime(nowMs: number): number {
  return moment(nowMs).add(1, 'day').hour(DEFAULT_PUBLISH_HOUR).startOf('hour').valueOf();
}

export function isValidPublishTime(publishAt: number, nowMs: number): boolean {
  return publishAt > nowMs && publishAt <= nowMs + MAX_SCHEDULE_DELAY_MS;
}

export function getTextWithHeadline({
  headline,
  text,
}: NewsFields & Pick<Content, 'text'>): string {
  return compact([headline, text]).join('\n');
}

export function listContentUploadUrls({
  cover,
  attachments,
}: NewsFields & Pick<Content, 'attachments'>): string[] {
  return listAttachmentUrls(compact([cover, ...attachments]));
}
