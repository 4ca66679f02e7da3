import { z } from 'zod';
import type { CallableContracts } from '../callableContract';

/** The document is absent until an admin turns notifications by e-mail on. */
export const mailSettingsSchema = z.object({ isEnabled: z.boolean() });

/** The HMAC key of the links in mail. The server generates it on first use. */
export const mailLinkKeySchema = z.object({ key: z.string() });

export const mailSettingsCallables = {
  setMailEnabled: { access: 'organizationAdmin', input: mailSettingsSchema, output: z.null() },
} satisfies CallableContracts;
