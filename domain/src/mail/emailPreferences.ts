import { z } from 'zod';

export const enabledByDefaultSchema = z.boolean().default(true);

export const emailPreferencesSchema = z.object({
  directMessages: enabledByDefaultSchema,
  mentions: enabledByDefaultSchema,
  news: enabledByDefaultSchema,
  events: enabledByDefaultSchema,
  weeklySummary: enabledByDefaultSchema,
});

export type EmailPreferences = z.infer<typeof emailPreferencesSchema>;
export type EmailKind = keyof EmailPreferences;
