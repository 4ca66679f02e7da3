import { Mutex } from 'es-toolkit/promise/mutex';

export type SerialQueue = <T>(operation: () => Promise<T>) => Promise<T>;

/** Returns a function that runs its operations one at a time, in call order. */
export function createSerialQueue(): SerialQueue {
  const mutex = new Mutex();
  return async (operation) => {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  };
}
