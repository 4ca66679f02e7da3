import { z } from 'zod';
import { timestampSchema } from '../time';

export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const MAX_EMAIL_CODE_ATTEMPTS = 5;
export const MAX_EMAIL_CODES_PER_ADDRESS = 5;
/** Per hour, for e-mailed codes and for passkey challenges. */
export const MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS = 500;

/** Removes the spaces, hyphens and invisible characters that pasting adds to `code`. */
function normalizeEmailCode(code: string): string {
  return code.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, '');
}

export const emailCodeSchema = z
  .string()
  .overwrite(normalizeEmailCode)
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), 'code_malformed');

export const storedCodeSchema = z.object({
  codeHash: z.string(),
  salt: z.string(),
  attemptCount: z.number(),
  expiresAt: timestampSchema,
});
