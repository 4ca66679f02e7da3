import { isErrorCode, toRetryMinutes } from '@clubroom/domain';
import { z } from 'zod';
import { i18n } from '../i18n';
import { formatCount } from './formatNumber';

const errorSchema = z.object({ code: z.unknown(), retryAfterMs: z.number().optional() });

/** Returns the user-facing text of an `AppError` or `DomainError`, and a general text otherwise. */
export function getErrorMessage(error: unknown): string {
  const { code, retryAfterMs } = errorSchema.safeParse(error).data ?? {};
  const message = i18n.t(`errors.${isErrorCode(code) ? code : 'unknown'}`);
  if (retryAfterMs === undefined) return message;
  return i18n.t('common.retryAfter', { message, count: toRetryMinutes(retryAfterMs) });
}

/** `code` is the message of a form field's validation error. */
export function getFieldErrorMessage(code: string | undefined, maxLength?: number): string {
  return code === 'too_long' && maxLength !== undefined
    ? i18n.t('common.tooLongForLimit', { maxLength: formatCount(maxLength) })
    : getErrorMessage({ code: isErrorCode(code) ? code : 'invalid_input' });
}
