import { randomUUID } from 'node:crypto';

/** Tests and their repetitions share one organization, so a random suffix makes each name unique. */
export function createUniqueName(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 6)}`;
}
