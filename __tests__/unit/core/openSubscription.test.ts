import { noop } from 'es-toolkit';
import type { Observable } from '../../../src/api/core/observe';
import { openSubscription } from '../../../src/api/core/openSubscription';
import { REQUEST_TIMEOUT_MS } from '../../../src/api/core/withTimeout';

jest.useFakeTimers();

test('a result after the timeout clears the error', () => {
  let emitValue: Parameters<Observable<string>>[0] = noop;
  const publishState = jest.fn();
  openSubscription<string>({
    view: { storeDocuments: jest.fn(), storeResult: jest.fn() },
    cachedDocuments: undefined,
    createObservable: () => (onValue) => {
      emitValue = onValue;
      return noop;
    },
    publishState,
  });

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  emitValue(['a'], { fromCache: false, hasPendingWrites: false });

  expect(publishState.mock.calls.flat()).toEqual([
    { value: undefined, isStale: true, error: { code: 'timeout' } },
    { value: ['a'], isStale: false, error: null },
  ]);
});
