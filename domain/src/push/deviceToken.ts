import { z } from 'zod';
import { timestampSchema } from '../time';
import { memberSettingsSchema } from './memberSettings';
import { pushDeviceSchema } from './pushCallables';

/** The fields of a member's account and settings that each of their tokens duplicates. */
export const tokenSettingsSchema = memberSettingsSchema
  .pick({
    notificationPreferences: true,
    isMessagePreviewEnabled: true,
    groupNotificationLevels: true,
  })
  .extend({ groupIds: z.array(z.string()) });

export const deviceTokenSchema = tokenSettingsSchema.extend({
  ...pushDeviceSchema.shape,
  memberId: z.string(),
  /** Advances at each change of a field above, which the query caches rely on. */
  updatedAt: timestampSchema,
  registeredAt: timestampSchema.optional(),
});
