import { z } from 'zod';
import { SECOND_MS } from '../time';
import type { Account } from './account';

/**
 * `verifiedAt` (epoch ms) is when the server checked the code, link or passkey. It takes precedence,
 * because `auth_time` has whole seconds only, and is renewed by exchanging a custom token again.
 */
const sessionStartSchema = z
  .object({ auth_time: z.coerce.number(), verifiedAt: z.number().optional() })
  .transform((claims) => claims.verifiedAt ?? claims.auth_time * SECOND_MS);

/** `claims` are those of an ID token. `hasValidSession` in firestore.rules is the same check. */
export function isSessionRevoked(
  { sessionsValidAfter }: Pick<Account, 'sessionsValidAfter'>,
  claims: unknown,
): boolean {
  return sessionsValidAfter !== null && sessionStartSchema.parse(claims) <= sessionsValidAfter;
}
