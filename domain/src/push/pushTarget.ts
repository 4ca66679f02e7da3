import { z } from 'zod';

/** The `data` of a push: what the app opens when the member taps it. */
export const pushTargetSchema = z.object({
  type: z.enum([
    'channel',
    'group',
    'groups',
    'groupRequests',
    'groupReports',
    'post',
    'event',
    'eventComments',
    'reports',
    'deletionRequests',
    'scheduledNews',
  ]),
  /** Empty for `groups`, `reports`, `deletionRequests` and `scheduledNews`. */
  id: z.string(),
});

export type PushTarget = z.infer<typeof pushTargetSchema>;

/** The app creates this channel, and the server names it in every Android push. */
export const ANDROID_NOTIFICATION_CHANNEL_ID = 'default';
