import { z } from 'zod';
import { NEW_CHAT_POLICIES } from '../chats/newChatPolicy';
import { emailPreferencesSchema, enabledByDefaultSchema } from '../mail/emailPreferences';
import { NOTIFICATION_LEVELS } from '../notifications/notificationLevel';

const notificationPreferencesSchema = z.object({
  directMessages: enabledByDefaultSchema,
  groupMessages: enabledByDefaultSchema,
  mentions: enabledByDefaultSchema,
  groupActivity: enabledByDefaultSchema,
  news: enabledByDefaultSchema,
  posts: enabledByDefaultSchema,
  comments: enabledByDefaultSchema,
  events: enabledByDefaultSchema,
  administration: enabledByDefaultSchema,
});

/** Every field has a default: the document is absent until the member changes a setting. */
export const memberSettingsSchema = z.object({
  notificationPreferences: notificationPreferencesSchema.prefault({}),
  emailPreferences: emailPreferencesSchema.prefault({}),
  isMessagePreviewEnabled: enabledByDefaultSchema,
  /** By group id. `getNotificationLevel` supplies the default. */
  groupNotificationLevels: z.record(z.string(), z.enum(NOTIFICATION_LEVELS)).default({}),
  isReadReceiptEnabled: enabledByDefaultSchema,
  newChatPolicy: z.enum(NEW_CHAT_POLICIES).default('everyone'),
});

export type MemberSettings = z.infer<typeof memberSettingsSchema>;
export type MemberSettingsChanges = z.input<typeof memberSettingsSchema>;
export type NotificationKind = keyof MemberSettings['notificationPreferences'];

export const DEFAULT_MEMBER_SETTINGS: MemberSettings = memberSettingsSchema.parse({});
