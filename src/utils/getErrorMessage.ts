import { isErrorCode } from '@clubroom/domain';
import { i18n } from '../i18n';

/** Returns the member's words for an `AppError` or `DomainError`, and a general text otherwise. */
export function getErrorMessage(error: unknown): string {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return i18n.t(`errors.${isErrorCode(code) ? code : 'unknown'}`);
}
