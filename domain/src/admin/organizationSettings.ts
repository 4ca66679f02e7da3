import { z } from 'zod';
import { timestampSchema } from '../time';

/** The document is absent until an admin changes a setting. */
export const organizationSettingsSchema = z.object({
  signUpPolicy: z.enum(['roster', 'open']),
});

/** Tells every device when to read a setting again, so that the settings need no listener each. */
export const settingsChangesSchema = z.object({
  appearanceChangedAt: timestampSchema.default(0),
  /** When a published profile field last became private or was retired. */
  fieldWithdrawnAt: timestampSchema.default(0),
  /** When a visible group last became less visible or was deleted. */
  groupUnlistedAt: timestampSchema.default(0),
});

export type SettingsChanges = z.infer<typeof settingsChangesSchema>;
