import { z } from 'zod';

/** The document is absent until an admin changes a setting. */
export const ORGANIZATION_SETTINGS_PATH = 'organizationSettings/general';

export const organizationSettingsSchema = z.object({
  signUpPolicy: z.enum(['roster', 'open']),
});
