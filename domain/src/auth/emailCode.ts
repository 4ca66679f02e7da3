import { z } from 'zod';
import { MINUTE_MS, timestampSchema } from '../time';

export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const EMAIL_CODE_LIFETIME_MS = EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_EMAIL_CODE_ATTEMPTS = 5;
export const MAX_EMAIL_CODES_PER_ADDRESS = 5;
/** Per hour, for codes and for passkey challenges: 1,000 members on one network, with resends. */
export const MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS = 3000;
/** Per hour and IP address, on the public deletion page. */
export const MAX_DELETION_CODES_PER_VISITOR = 100;

export const LINK_SECRET_BYTE_COUNT = 24;
/** The link's secret follows it. */
export const SIGN_IN_PATH_PREFIX = '/sign-in/';

/** Removes the spaces, hyphens and invisible characters that pasting adds to `code`. */
function normalizeEmailCode(code: string): string {
  return code.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '');
}

export const emailCodeSchema = z
  .string()
  .overwrite(normalizeEmailCode)
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), 'code_malformed');

export const linkSecretSchema = z
  .string()
  .regex(new RegExp(`^[\\da-f]{${2 * LINK_SECRET_BYTE_COUNT}}$`), 'link_malformed');

/** Returns the unvalidated secret in `url`, a URL or a path, or null if it is no sign-in link. */
export function parseSignInLink(url: string): string | null {
  return new RegExp(`^[^?#]*${SIGN_IN_PATH_PREFIX}(\\w*)`).exec(url)?.[1] ?? null;
}

/** The latest code and the unexpired links of one address and purpose. */
export const storedCodeSchema = z.object({
  codeHash: z.string(),
  salt: z.string(),
  attemptCount: z.number(),
  /** Defaults to `expiresAt`, and precedes it if the latest mail was refused. */
  codeExpiresAt: timestampSchema.optional(),
  /** By the hash of each link's secret. */
  linkExpiries: z.record(z.string(), timestampSchema).default({}),
  /** Null for an address that received no mail. */
  email: z.string().nullable().default(null),
  redemption: z
    .object({ idempotencyKey: z.string(), verifiedAt: timestampSchema })
    .nullable()
    .default(null),
  expiresAt: timestampSchema,
});

export type StoredCode = z.infer<typeof storedCodeSchema>;
