import { createHash } from 'node:crypto';

/** Returns a valid document id for any `value`, without storing the value itself. */
export function hashToDocumentId(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}
