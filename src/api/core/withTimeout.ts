import { DomainError, SECOND_MS } from '@clubroom/domain';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Rejects with `timeout` after `timeoutMs`. Without a connection, Firestore may never settle. */
export function withTimeout<T>(request: Promise<T>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new DomainError('timeout', `no response within ${timeoutMs} ms`));
    }, timeoutMs);
    void request.then(resolve, reject).finally(() => {
      clearTimeout(timer);
    });
  });
}
