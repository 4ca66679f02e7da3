import { error as logError } from 'firebase-functions/logger';

/** Logs `cause` without `recipient`, which SMTP replies quote and a deletion could not remove. */
export function logMailFailure(mailDescription: string, recipient: string, cause: unknown): void {
  logError(`Cannot send ${mailDescription}: ${String(cause).replaceAll(recipient, '[redacted]')}`);
}
