import { z } from 'zod';
import { timestampSchema } from '../time';

export const MAX_PASSKEYS_PER_MEMBER = 10;

/** What a member sees of a passkey. */
export const passkeySummarySchema = z.object({
  id: z.string(),
  /** The kind of device that created it. */
  platform: z.enum(['ios', 'android', 'other']),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});

export type PasskeySummary = z.infer<typeof passkeySummarySchema>;

export const storedPasskeySchema = passkeySummarySchema.extend({
  memberId: z.string(),
  credentialId: z.string(),
  /** The COSE key, base64url-encoded. */
  publicKey: z.string(),
  counter: z.number(),
});

export const storedChallengeSchema = z.object({
  challenge: z.string(),
  memberId: z.string().nullable(),
  expiresAt: timestampSchema,
});
