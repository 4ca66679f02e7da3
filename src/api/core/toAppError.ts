import { isErrorCode, type ErrorCode } from '@clubroom/domain';
import { z } from 'zod';
import type { AppError } from '../../types/AppError';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
  'deadline-exceeded': 'timeout',
  'resource-exhausted': 'unavailable',
  'network-request-failed': 'unavailable',
  aborted: 'unavailable',
  cancelled: 'unavailable',
  // A callable reports a failed connection as `internal`.
  internal: 'unavailable',
};

const errorFieldsSchema = z.object({ code: z.string(), retryAfterMs: z.number().optional() });
const codedErrorSchema = errorFieldsSchema.extend({
  details: errorFieldsSchema.optional().catch(undefined),
});

/** Converts a Firebase error, a `DomainError` or an `AppError`. Anything else is logged. */
export function toAppError(error: unknown): AppError {
  const { data } = codedErrorSchema.safeParse(error);
  const rawCode = data?.details?.code ?? data?.code.replace(/^\w+\//, '') ?? '';
  const code = isErrorCode(rawCode) ? rawCode : ERROR_CODE_BY_FIREBASE_CODE[rawCode];
  if (code === undefined) console.error('Unexpected error', error);
  const retryAfterMs = (data?.details ?? data)?.retryAfterMs;
  return { code: code ?? 'unknown', ...(retryAfterMs !== undefined && { retryAfterMs }) };
}

/** Returns true if the same request may succeed later. */
export function isTransientError({ code }: AppError): boolean {
  return code === 'offline' || code === 'timeout' || code === 'unavailable';
}
