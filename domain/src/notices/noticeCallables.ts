import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { idSchema } from '../id';
import { NOTICE_STATUSES, noticeRecipientSchema } from './noticeRecipient';
import { MAX_NOTICE_REMINDER_COUNT } from './officialNotice';

const noticeInputSchema = z.object({ postId: idSchema });

export const noticeCallables = {
  getNoticeSummary: {
    access: 'organizationAdmin',
    input: noticeInputSchema,
    output: z.object({ confirmedCount: z.number(), unreachedCount: z.number() }),
  },
  getNoticeReport: {
    access: 'organizationAdmin',
    isBulk: true,
    input: noticeInputSchema,
    output: z.object({ recipients: z.array(noticeRecipientSchema), reminderCount: z.number() }),
  },
  exportNoticeReport: {
    access: 'organizationAdmin',
    isBulk: true,
    input: noticeInputSchema.extend({
      statuses: z.array(z.enum(NOTICE_STATUSES)).max(NOTICE_STATUSES.length),
    }),
    output: z.object({ text: z.string() }),
  },
  sendNoticeReminder: {
    access: 'organizationAdmin',
    input: noticeInputSchema.extend({
      /** That of the report which the caller saw. A call with an outdated one does nothing. */
      reminderCount: z.int().nonnegative().lt(MAX_NOTICE_REMINDER_COUNT),
    }),
    output: z.null(),
  },
} satisfies CallableContracts;
