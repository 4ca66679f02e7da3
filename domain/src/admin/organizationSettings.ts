import { z } from 'zod';

/** The document is absent until an admin changes a setting. */
export const organizationSettingsSchema = z.object({
  signUpPolicy: z.enum(['roster', 'open']),
});
