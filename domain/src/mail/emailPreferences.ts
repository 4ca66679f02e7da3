import { z } from 'zod';

const enabledByDefaultSchema = z.boolean().default(true);

/** The kinds of mail from which a person can unsubscribe. */
export const emailPreferencesSchema = z.object({
  news: enabledByDefaultSchema,
  events: enabledByDefaultSchema,
  unreadMessages: enabledByDefaultSchema,
  weeklySummary: enabledByDefaultSchema,
});

export const emailKindSchema = emailPreferencesSchema.keyof();

export type EmailKind = z.infer<typeof emailKindSchema>;
